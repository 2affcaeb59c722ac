export * from './appStore';
export * from './calculators';
export * from './keypad';
export * from './records';
export { locks } from './saving';
export * from './select';
export * from './state';
