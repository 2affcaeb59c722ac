export * from './cut';
export * from './grade';
export * from './offsets';
export * from './shapedCuts';
export * from './tape';
export * from './spool';
export * from './spoolEntry';
