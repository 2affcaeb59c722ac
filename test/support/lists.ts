import {
  EMPTY_LIST,
  firstStock,
  groupByPipe,
  plannedNow,
  savePiece,
} from '../../src/services/cutlist';
import { INCHES } from './arbitraries';

export const STOCK = firstStock(INCHES);

export const draft = (more = {}) => ({
  name: '',
  length: 100,
  quantity: 1,
  pipe: { family: 'butt-weld', size: '2' },
  ends: '',
  equation: '',
  ...more,
});

export const listOf = (...drafts) =>
  drafts.reduce((list, more) => savePiece(list, draft(more)).value, EMPTY_LIST);

/** A list with its plans brought up to date, as the screen does. */
export const planned = (list, stock = STOCK) => groupByPipe(list, stock).reduce(plannedNow, list);
