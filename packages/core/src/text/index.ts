export * from './search';
export * from './words';
