/** What no screen may ever show. */
export const NONSENSE = /NaN|Infinity|undefined|\b16\/16|'-12\b|\de[+-]\d/;
