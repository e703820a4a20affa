export * from './bundle';
export * from './course';
