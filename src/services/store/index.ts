export * from './appStore';
export * from './calculators';
export * from './keypad';
export * from './records';
export { locks, type AppState, type Trouble } from './saving';
