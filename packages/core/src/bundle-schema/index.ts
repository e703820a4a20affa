export { signSchema } from './bundle.schema';
export * from './faults';
export * from './parse';
export * from './references';
export * from './route.schema';
export * from './uses';
