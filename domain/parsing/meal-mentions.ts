import { DISH_WORDS, FILLING_WORDS, SALAD_LEAF_WORDS } from '../../constants/matching/speech';
import type { Food } from '../foods/food';
import { isQualifierTerm } from '../foods/qualifiers';
import { matchFood, type FoodIndex } from '../foods/search';
import { createTermSet } from '../foods/terms';
import { isMeasurementUnit, type Amount } from './amount';
import { splitPhrases, type Phrase } from './meal-phrases';
import { joinTokens, type Token } from './tokens';

/** One food that a description says was eaten. */
export interface FoodMention {
  label: string;
  food: Food | null;
  amount: Amount | null;
}

const DISH_TERMS = createTermSet(DISH_WORDS);
const FILLING_TERMS = createTermSet(FILLING_WORDS);
const SALAD_LEAF_TERMS = createTermSet(SALAD_LEAF_WORDS);

function matchTokens(index: FoodIndex, tokens: readonly Token[]): Food | null {
  return matchFood(index, joinTokens(tokens));
}

function getLastTerm({ nameTokens }: Phrase): string {
  return nameTokens[nameTokens.length - 1]?.term ?? '';
}

/** Removes phrases with no content. The phrase after one keeps its boundary if that is the stronger. */
function removeEmptyPhrases(phrases: readonly Phrase[]): Phrase[] {
  const keptPhrases: Phrase[] = [];
  let skipped: Phrase | null = null;
  for (const phrase of phrases) {
    const isWeak = phrase.boundary === 'comma' || phrase.boundary === 'and' || phrase.boundary === 'or';
    const inherits: boolean =
      isWeak && (skipped?.boundary === 'sentence' || skipped?.boundary === 'composition');
    const current: Phrase = skipped && inherits ? { ...phrase, boundary: skipped.boundary } : phrase;
    const isEmpty = phrase.nameTokens.length === 0 && !phrase.amount;
    if (!isEmpty) keptPhrases.push(current);
    skipped = isEmpty ? current : null;
  }
  return keptPhrases;
}

function isQualifierPhrase(index: FoodIndex, { nameTokens }: Phrase): boolean {
  return (
    nameTokens.length > 0 &&
    nameTokens.every(({ term }) => isQualifierTerm(term)) &&
    !matchTokens(index, nameTokens)
  );
}

/** Returns true when two neighbouring phrases name one food. */
function isSameFood(index: FoodIndex, first: Phrase, second: Phrase): boolean {
  if (second.amount || first.nameTokens.length === 0 || second.nameTokens.length === 0) return false;
  if (second.boundary !== 'and' && second.boundary !== 'comma') return false;
  // "Peeled, chopped cucumber".
  if (isQualifierPhrase(index, first)) return true;
  // "Milk, lactose-free".
  const isModifier = !matchTokens(index, second.nameTokens) && second.boundary === 'comma';
  const joinedTokens = [...first.nameTokens, ...second.boundaryTokens, ...second.nameTokens];
  if (isModifier && (getLastTerm(second) === 'free' || matchTokens(index, joinedTokens))) return true;
  // "Ham and cheese sandwich".
  const isDish = second.nameTokens.length > 1 && DISH_TERMS.has(getLastTerm(second));
  const isFilling = FILLING_TERMS.has(first.nameTokens[first.nameTokens.length - 1]?.word ?? '');
  const hasOwnWeight =
    ['gram', 'ounce', 'slice', 'piece'].includes(first.amount?.unit ?? '') &&
    !['pizza', 'pie', 'cake', 'quiche'].includes(getLastTerm(second));
  const isNextFilling =
    FILLING_TERMS.has(second.nameTokens[0]?.term ?? '') || !matchTokens(index, second.nameTokens);
  return second.boundary === 'and' && isDish && isFilling && isNextFilling && !hasOwnWeight;
}

function joinSplitNames(index: FoodIndex, phrases: readonly Phrase[]): Phrase[] {
  const joinedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = joinedPhrases[joinedPhrases.length - 1];
    if (previous && isSameFood(index, previous, phrase)) {
      previous.nameTokens = [...previous.nameTokens, ...phrase.boundaryTokens, ...phrase.nameTokens];
    } else {
      joinedPhrases.push({ ...phrase });
    }
  }
  return joinedPhrases;
}

/** Gives each amount to the name before it in "rice 150 g chicken 200 g" and "rice, about 150 g". */
function attachTrailingAmounts(phrases: readonly Phrase[]): Phrase[] {
  const attachedPhrases = phrases.map((phrase) => ({ ...phrase }));
  attachedPhrases.forEach((phrase, position) => {
    if (!phrase.amount || phrase.nameTokens.length > 0 || phrase.boundary === 'context') return;
    let start = position;
    while (start > 1 && attachedPhrases[start]?.boundary === 'none' && attachedPhrases[start - 1]?.amount)
      start -= 1;
    if (attachedPhrases[start - 1]?.amount) start = position;

    for (let current = Math.max(start, 1); current <= position; current += 1) {
      const [owner, next] = attachedPhrases.slice(current - 1, current + 1);
      const isMoreExact = !owner?.amount?.unit && isMeasurementUnit(next?.amount?.unit ?? null);
      const isBareArticle = next?.amount?.unit === null && next.boundary === 'sentence';
      if (owner && next && !isBareArticle && (start < position || !owner.amount || isMoreExact))
        owner.amount = next.amount;
    }
  });
  return attachedPhrases.filter(({ nameTokens }) => nameTokens.length > 0);
}

/** Removes the foods that were not eaten. "No sugar yogurt" is a food, so it stays. */
function removeNegatedPhrases(index: FoodIndex, phrases: readonly Phrase[]): Phrase[] {
  let isNegated = false;
  return phrases.flatMap((phrase) => {
    const { boundary, boundaryTokens, nameTokens, amount } = phrase;
    const isAllium = /^(onion|garlic)$/.test(getLastTerm(phrase)) && !amount;
    const isProduct =
      boundary === 'no' &&
      nameTokens.length > 1 &&
      !matchTokens(index, nameTokens) &&
      index.headTerms.has(getLastTerm(phrase)) &&
      /^(sugar|fat|salt|added|lactose|gluten|dairy|alcohol)$/.test(nameTokens[0]?.word ?? '') &&
      !/^(sugar|salt|fat)$/.test(getLastTerm(phrase));
    if (isProduct) return [{ ...phrase, nameTokens: [...boundaryTokens, ...nameTokens] }];
    const continuesNegation =
      isNegated && (boundary === 'or' || ((boundary === 'and' || boundary === 'comma') && isAllium));
    isNegated = boundary === 'negation' || (boundary === 'no' && !amount) || continuesNegation;
    return isNegated ? [] : [phrase];
  });
}

/** Returns true for the "salad" of "a salad with lettuce and tomato", whose ingredients are counted instead. */
function isListedDish(phrases: readonly Phrase[], position: number): boolean {
  const [phrase, next] = phrases.slice(position, position + 2);
  if (!phrase || !next) return false;
  const isGeneric = phrase.nameTokens.slice(0, -1).every(({ term }) => isQualifierTerm(term));
  if (isGeneric && ['salad', 'smoothie'].includes(getLastTerm(phrase)) && next.boundary === 'composition')
    return true;
  const startsWithLeaves = next.nameTokens.some(({ term }) => SALAD_LEAF_TERMS.has(term));
  return (
    isGeneric &&
    getLastTerm(phrase) === 'salad' &&
    startsWithLeaves &&
    next.boundary !== 'and' &&
    next.boundary !== 'comma'
  );
}

/** Splits an unpunctuated list such as "eggs toast coffee". Returns null unless every word is part of a food. */
function splitFoodRun(index: FoodIndex, tokens: readonly Token[]): Token[][] | null {
  if (tokens.length === 0) return [];
  for (let end = Math.min(tokens.length, 4); end > 0; end -= 1) {
    if (!matchTokens(index, tokens.slice(0, end))) continue;
    const rest = splitFoodRun(index, tokens.slice(end));
    return rest && [tokens.slice(0, end), ...rest];
  }
  return null;
}

function createMentions(index: FoodIndex, phrase: Phrase): FoodMention[] {
  const { nameTokens, amount, boundary } = phrase;
  const label = joinTokens(nameTokens);
  const food =
    (amount?.unit === 'can' ? matchFood(index, `canned ${label}`) : null) ?? matchFood(index, label);
  if (food) return [{ label: food === matchFood(index, label) ? label : `canned ${label}`, food, amount }];
  if (boundary === 'context' || isQualifierPhrase(index, phrase)) return [];

  // Two foods side by side are usually one dish ("banana bread"), unless the first is a plural.
  const names = DISH_TERMS.has(getLastTerm(phrase)) ? null : splitFoodRun(index, nameTokens);
  const isList = names && (names.length > 2 || names[0]?.some(({ word, term }) => word === `${term}s`));
  if (!names || !isList) return [{ label, food: null, amount }];
  return names.map((tokens, position) => ({
    label: joinTokens(tokens),
    food: matchTokens(index, tokens),
    amount: position === 0 ? amount : null,
  }));
}

/** Lists the foods that `text` says were eaten, in order. */
export function findFoodMentions(index: FoodIndex, text: string): FoodMention[] {
  const phrases = removeEmptyPhrases(splitPhrases(index, text));
  const eatenPhrases = removeNegatedPhrases(index, attachTrailingAmounts(joinSplitNames(index, phrases)));
  return eatenPhrases.flatMap((phrase, position) =>
    isListedDish(eatenPhrases, position) ? [] : createMentions(index, phrase),
  );
}
