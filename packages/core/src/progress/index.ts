export * from './achievements';
export * from './milestones';
export * from './recent-mistakes';
export * from './results';
export * from './rewards';
export * from './streak';
