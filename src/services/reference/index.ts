import { minimumSlope } from './minimumSlope';
import { multipliers } from './multipliers';
import { pipeSizes } from './pipeSizes';
import { buttWeldRules, takeoutExplainer } from './takeouts';

export { about } from './about';
export { takeoutTables } from './takeouts';
export * from './types';

export const ARTICLES = {
  takeout: takeoutExplainer,
  rules: buttWeldRules,
  pipe: pipeSizes,
  multipliers,
  slope: minimumSlope,
};

export type ArticleName = keyof typeof ARTICLES;
