export * from './next-step';
export * from './plan';
export * from './stages';
export type * from './step';
