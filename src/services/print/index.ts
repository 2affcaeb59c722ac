export { cutListDocument } from './cutList';
export { PAPERS, type Paper } from './document';
export { templateDocument } from './template';
export { tilesOf } from './tiles';
export * from './spool';
