export * from './bundle';
export * from './course';
export * from './search';
