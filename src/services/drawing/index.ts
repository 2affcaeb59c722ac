export * from './cut';
export * from './grade';
export * from './rolling';
export * from './simple';
export * from './types';
export { pathOf, type Point } from './geometry';
export * from './elbow';
export * from './stick';
