export * from './open-exam';
