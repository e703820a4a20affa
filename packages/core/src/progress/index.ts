export * from './achievements';
export * from './milestones';
export * from './rewards';
export * from './streak';
