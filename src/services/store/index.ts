export * from './appStore';
export * from './keypad';
export { locks } from './saving';
export * from './select';
export { isSetAsideFrom } from './setAside';
export * from './state';
