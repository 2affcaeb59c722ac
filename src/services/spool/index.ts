export * from './edits';
export * from './listing';
export * from './materials';
export * from './report';
export * from './types';
export * from './wording';
export * from './work';
