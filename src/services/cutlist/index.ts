export * from './edits';
export * from './groups';
export * from './planner/plan';
export * from './types';
export * from './wording';
