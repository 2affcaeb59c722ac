export * from './fittings';
export { readList } from './readList';
export type * from './types';
