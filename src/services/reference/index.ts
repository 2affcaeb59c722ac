import { minimumSlope } from './minimumSlope';
import { multipliers } from './multipliers';
import { pipeSizes } from './pipeSizes';
import { buttWeldRules, takeoutExplainer } from './takeouts';

export { about } from './about';
export { sizePage } from './sizePage';
export { takeoutTables } from './takeoutTables';
export * from './types';

export const ARTICLES = {
  takeout: takeoutExplainer,
  rules: buttWeldRules,
  pipe: pipeSizes,
  multipliers,
  slope: minimumSlope,
};

export type ArticleName = keyof typeof ARTICLES;
