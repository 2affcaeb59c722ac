export * from './appStore';
export * from './keypad';
export * from './lists';
export * from './select';
export { isSetAsideFrom } from './setAside';
export * from './state';
export * from './jobs';
export * from './spools';
export * from './shelves';
