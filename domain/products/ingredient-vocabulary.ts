import {
  DESCRIPTOR_PHRASE_PATTERN,
  DESCRIPTOR_WORDS,
  FODMAP_FREE_GROUPS,
  FODMAP_FREE_NAMES,
  FORM_WORDS,
  MIXTURE_WORDS,
  QUALIFIER_PHRASE_PATTERN,
  type IngredientKind,
} from '../../constants/label-ingredients/vocabulary';
import { createTermSet } from '../foods/terms';

const DESCRIPTOR_TERMS = createTermSet(DESCRIPTOR_WORDS);
const FORM_TERMS = createTermSet(Object.values(FORM_WORDS).join(' '));
const MIXTURE_TERMS = createTermSet(MIXTURE_WORDS);
const GROUPS = FODMAP_FREE_GROUPS.map(({ kind, headWords, modifierWords }) => ({
  kind,
  headTerms: createTermSet(headWords),
  allTerms: createTermSet(`${headWords} ${modifierWords}`),
}));
export const CONJUNCTION_PATTERN = / (?:and or|and|or|with|in) /;
/** Every E-number except those of the polyols. */
const ADDITIVE_NUMBER_PATTERN = /^e(?!420|421|953|96[4-8])\d{3,4}[a-z]*$/;

/** Returns the terms of `name` that say what the ingredient is. */
export function listSignificantTerms(name: string): string[] {
  return name
    .replace(DESCRIPTOR_PHRASE_PATTERN, '')
    .split(' ')
    .filter((term) => term !== '' && !DESCRIPTOR_TERMS.has(term));
}

/** Returns true for a name that identifies nothing, such as "organic" or "in varying proportions". */
export function isDescriptorName(name: string): boolean {
  return listSignificantTerms(name).length === 0;
}

/** Returns true for a name that only modifies another ingredient, such as "dried" or "lactose free". */
export function isQualifierName(name: string): boolean {
  return (
    QUALIFIER_PHRASE_PATTERN.test(name) || listSignificantTerms(name).every((term) => FORM_TERMS.has(term))
  );
}

export function isMixtureName(name: string): boolean {
  return name.split(' ').some((term) => MIXTURE_TERMS.has(term));
}

/** Returns the kind of an ingredient that has no FODMAPs, or null if any of its words could mean otherwise. */
export function findFodmapFreeKind(name: string): IngredientKind | null {
  const significantTerms = listSignificantTerms(name);
  const terms = significantTerms.filter((term) => !ADDITIVE_NUMBER_PATTERN.test(term));
  if (terms.length === 0) return significantTerms.length > 0 ? 'additive' : null;

  // "Almonds and sunflower oil" is two foods, whereas "mono and diglycerides" is one additive.
  const candidateGroups = CONJUNCTION_PATTERN.test(name)
    ? GROUPS.filter(({ kind }) => kind === 'additive')
    : GROUPS;
  const group = candidateGroups.find(
    ({ headTerms, allTerms }) =>
      terms.some((term) => headTerms.has(term)) && terms.every((term) => allTerms.has(term)),
  );
  return (group ?? FODMAP_FREE_NAMES.find(({ pattern }) => pattern.test(terms.join(' '))))?.kind ?? null;
}
