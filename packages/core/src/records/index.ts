export * from './learner';
export * from './merge';
export * from './records';
