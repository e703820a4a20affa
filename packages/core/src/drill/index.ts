export * from './answers';
export * from './derive';
export * from './draw';
export * from './fold';
export * from './mastery';
export * from './mistakes';
export * from './session';
export * from './tiers';
