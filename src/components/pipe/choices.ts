import { formatFine, MM_PER_INCH, type Display } from '../../services/calc';
import { FAMILY, type Family, type Rating } from '../../services/catalog';

export const familyChoices = (families: Family[]) =>
  families.map((value) => ({ value, text: FAMILY[value].label, testID: `family-${value}` }));

export const ratingChoices = (ratings: readonly Rating[]) =>
  ratings.map((value) => ({ value, text: `Class ${value}`, testID: `class-${value}` }));

/** The usual root gaps, which are also the usual kerfs. */
export const gapPresets = ({ lengths }: Display) =>
  lengths === 'mm' ? [0, 2, 3, 4].map((mm) => mm / MM_PER_INCH) : [0, 1 / 16, 3 / 32, 1 / 8];

export const gapChoices = (idPrefix: string, gaps: number[], display: Display) =>
  gaps.map((value) => {
    const text = formatFine(value, display);
    return {
      value,
      text: value ? text : 'None',
      testID: `${idPrefix}-${value && text.replace(/[″ ]/, '')}`,
    };
  });
