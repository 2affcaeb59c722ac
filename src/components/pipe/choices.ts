import { FAMILY, fittingName, type Family, type FittingCode } from '../../services/catalog';

export const familyChoices = (families: Family[]) =>
  families.map((value) => ({ value, text: FAMILY[value].label, testID: `family-${value}` }));

export const fittingChoices = <Code extends FittingCode>(codes: Code[]) =>
  codes.map((value) => ({ value, text: fittingName(value), testID: `fitting-${value}` }));
