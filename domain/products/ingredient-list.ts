import { MINOR_INGREDIENTS_PATTERN } from '../../constants/label-ingredients/statements';
import { getIngredientName, isAllergenName, type LabelIngredient } from './ingredient';
import { findFodmapFreeKind, isDescriptorName, isQualifierName } from './ingredient-vocabulary';
import { removeStatement, splitAtDelimiter, tokenizeLabel, type LabelToken } from './label-tokens';

const PERCENT_PATTERN = /(<)? ?\b(\d{1,3}(?:[.,]\d{1,15})?) ?%/;

function createIngredient(): LabelIngredient {
  return { text: '', name: '', isEnglish: true, percent: null, maxPercent: null, children: [] };
}

function appendText(ingredient: LabelIngredient, labelText: string): void {
  const text = labelText.replace(MINOR_INGREDIENTS_PATTERN, ' <$1$2% ');
  const [percentText = '', lessThanSign, digits] = PERCENT_PATTERN.exec(text) ?? [];
  if (digits !== undefined) {
    ingredient[lessThanSign ? 'maxPercent' : 'percent'] ??= Number(digits.replace(',', '.'));
  }
  const words = text.replace(percentText, ' ').replace(/ +/g, ' ').trim();
  ingredient.text = `${ingredient.text} ${words}`.trim();
  ingredient.name = `${ingredient.name} ${getIngredientName(words)}`.trim();
}

/** Brackets hold the ingredient's percentage, a qualifier such as "dried", or its sub-ingredients. */
function appendGroup(ingredient: LabelIngredient, group: readonly LabelToken[]): void {
  const entries = splitAtDelimiter(group, '.').flatMap(parseSentence);
  const [firstEntry] = entries;
  if (firstEntry && isQualifierName(firstEntry.name)) ingredient.percent ??= firstEntry.percent;
  if (entries.every(({ name, children }) => isQualifierName(name) && children.length === 0)) {
    ingredient.maxPercent ??= firstEntry?.maxPercent ?? null;
    const qualifiers = entries.map(({ name }) => name).filter((name) => !isDescriptorName(name));
    ingredient.name = [...qualifiers, ingredient.name].join(' ');
  } else {
    ingredient.children = [...ingredient.children, ...entries];
  }
}

/** Parses the tokens between two commas. Text that follows a list of sub-ingredients is a missing comma. */
function parseEntry(tokens: readonly LabelToken[]): LabelIngredient[] {
  let ingredient = createIngredient();
  const ingredients = [ingredient];
  for (const token of tokens) {
    if (typeof token !== 'string') {
      appendGroup(ingredient, token);
      continue;
    }
    if (ingredient.children.length > 1 && !isDescriptorName(getIngredientName(token))) {
      ingredient = createIngredient();
      ingredients.push(ingredient);
    }
    appendText(ingredient, token);
  }
  return ingredients;
}

/**
 * Parses the tokens between two semicolons. A heading such as "Filling:" owns the rest of the clause.
 * An additive class such as "emulsifier:" owns one entry, because labels do not mark where it ends.
 */
function parseClause(tokens: readonly LabelToken[]): LabelIngredient[] {
  const ingredients: LabelIngredient[] = [];
  let currentList = ingredients;
  for (const entryTokens of splitAtDelimiter(tokens, ',')) {
    const [entries = [], ...laterParts] = splitAtDelimiter(entryTokens, ':').map(parseEntry);
    const heading = entries.at(-1);
    const members = laterParts.flat();
    if (!heading || members.length === 0 || isDescriptorName(heading.name)) {
      currentList.push(...entries, ...members);
    } else if (members.every(({ name }) => isDescriptorName(name))) {
      heading.percent ??= members[0]?.percent ?? null;
      currentList.push(...entries, ...members);
    } else if (
      findFodmapFreeKind(heading.name) ||
      /\b(sweetener|humectant|flavou?ring)$/.test(heading.name)
    ) {
      heading.children.push(...members);
      currentList.push(...entries);
    } else {
      heading.children.push(...members);
      ingredients.push(...entries);
      currentList = heading.children;
    }
  }
  return ingredients;
}

function parseSentence(tokens: readonly LabelToken[]): LabelIngredient[] {
  return splitAtDelimiter(removeStatement(tokens), ';').flatMap(parseClause);
}

/** Removes "Contains: milk, wheat" and "Wheat, gluten and dairy free", which add no ingredient. */
function removeAllergenStatement(entries: readonly LabelIngredient[]): LabelIngredient[] {
  const isAllergenEntry = ({ name }: LabelIngredient): boolean =>
    isDescriptorName(name) || isAllergenName(name.replace(/ free\b/g, ''));
  const isFreeClaim = ({ name }: LabelIngredient): boolean => name.endsWith(' free');

  const statementIndex = entries.findIndex(({ name }) => /^(contain|allergen)\b/.test(name));
  if (entries.every(isAllergenEntry) && entries.some(isFreeClaim)) return [];
  return entries.filter((entry, index) => {
    const isInStatement = statementIndex >= 0 && index >= statementIndex;
    return !(isAllergenEntry(entry) && entry.maxPercent === null && (isInStatement || isFreeClaim(entry)));
  });
}

/** Replaces entries that name nothing by their children. A limit on one entry holds for all later ones. */
function removeUnnamedEntries(entries: readonly LabelIngredient[]): LabelIngredient[] {
  let maxPercent: number | null = null;
  return entries.flatMap((entry) => {
    maxPercent = entry.maxPercent ?? maxPercent;
    const children = removeUnnamedEntries(entry.children);
    return isDescriptorName(entry.name) ? children : [{ ...entry, maxPercent, children }];
  });
}

/** Parses a label's ingredient list into a tree, without its advisory and allergen statements. */
export function parseIngredientList(labelText: string): LabelIngredient[] {
  const sentences = splitAtDelimiter(tokenizeLabel(labelText), '.').map(parseSentence);
  return removeUnnamedEntries(sentences.flatMap(removeAllergenStatement));
}
