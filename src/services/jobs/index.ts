export * from './angleChoice';
export * from './cut';
export * from './grade';
export * from './offsets';
export * from './elbow';
export * from './hangers';
export * from './pieces';
