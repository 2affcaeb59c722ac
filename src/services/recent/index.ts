export { describeCalculation, pipeInWords } from './describe';
export * from './recall';
export { MAX_RECENT, withLabel, withRowBack } from './rows';
export * from './watch';
export * from './when';
