export * from './breakdown';
export * from './certificate';
export * from './draw';
export * from './format';
export * from './open-exam';
export * from './score';
export * from './time';
