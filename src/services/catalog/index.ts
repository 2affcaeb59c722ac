export * from './ends';
export * from './families';
export * from './fittings';
export * from './myFittings';
export * from './offsetFitting';
export * from './rules';
export * from './sizes';
