import { SALAD_LEAF_WORDS } from '../../constants/matching/speech';
import { MEAL_LABEL_RULES, SIZE_BY_WORD } from '../../constants/matching/units';
import type { Food } from '../foods/food';
import { isNeutralTerm, isQualifierTerm } from '../foods/qualifiers';
import { matchFood, type FoodIndex } from '../foods/search';
import { createTermSet } from '../foods/terms';
import { NO_AMOUNT, type Amount } from './amount';
import { resolveLabel } from './amount-label';
import { adjustDishParts } from './dish-parts';
import { splitPhrases, type Phrase } from './meal-phrases';
import { DISH_TERMS, getLastTerm, matchTokens, mergePhrases } from './phrase-merging';
import { getWord, joinTokens, type Token } from './tokens';

/** One food that a description says was eaten. */
export interface FoodMention {
  label: string;
  food: Food | null;
  amount: Amount;
  /** The last word that joins the food to the one before it: "with" in "coffee with milk". Empty in a list. */
  connector: string;
  /** True when the words could also name another food, as "lemon garlic prawns" could name one dish. */
  isAmbiguous?: boolean;
}

const SALAD_LEAF_TERMS = createTermSet(SALAD_LEAF_WORDS);
const ALLIUM_TERMS = ['onion', 'garlic'];
const PRODUCT_CLAIM_TERMS = createTermSet('sugar fat salt added lactose gluten dairy alcohol');
const PROPER_NAME_PATTERN = /^\p{Lu}|['’]s$/u;
const MAX_RUN_NAME_LENGTH = 4;
const MAX_RUN_LENGTH = 30;

/** Returns true when "no" starts the name of a food: "no sugar yogurt", "no garlic pasta sauce". */
function isProductClaim(phrase: Phrase): boolean {
  const firstWord = getWord(phrase.nameTokens, 0);
  if (phrase.boundary !== 'no') return false;
  // With only two words, as in "no garlic sauce", the sauce was left out.
  if (ALLIUM_TERMS.includes(firstWord)) return phrase.nameTokens.length > 2;
  return PRODUCT_CLAIM_TERMS.has(firstWord) && !PRODUCT_CLAIM_TERMS.has(getLastTerm(phrase));
}

/** "Without onion and garlic" negates both, but the fries of "without onion and fries" were eaten. */
function continuesNegation(phrase: Phrase): boolean {
  const isAllium = ALLIUM_TERMS.includes(getLastTerm(phrase)) && !phrase.amount;
  return phrase.boundary === 'or' || (isAllium && (phrase.boundary === 'and' || phrase.boundary === 'comma'));
}

/** Returns the foods that follow the negated one in unpunctuated speech: the fries of "burger no onion fries". */
function listPhrasesAfterNegatedFood(index: FoodIndex, phrase: Phrase): Phrase[] {
  if (matchTokens(index, phrase.nameTokens)) return [];
  return splitPhraseNames(index, phrase)
    .slice(1)
    .map((nameTokens) => ({ boundary: 'none', boundaryTokens: [], amount: null, nameTokens }));
}

function removeNegatedPhrases(index: FoodIndex, phrases: readonly Phrase[]): Phrase[] {
  let isNegated = false;
  return phrases.flatMap((phrase) => {
    const { boundary, boundaryTokens, nameTokens, amount } = phrase;
    if (isProductClaim(phrase)) return [{ ...phrase, nameTokens: [...boundaryTokens, ...nameTokens] }];
    // "No" before an amount is a correction: "two eggs, no three eggs".
    isNegated =
      boundary === 'negation' || (boundary === 'no' && !amount) || (isNegated && continuesNegation(phrase));
    return isNegated ? listPhrasesAfterNegatedFood(index, phrase) : [phrase];
  });
}

/** Returns true for the "salad" of "a salad with lettuce and tomato", whose ingredients are counted instead. */
function isDescribedByIngredients(phrase: Phrase, next: Phrase | undefined): boolean {
  const isGeneric = phrase.nameTokens.slice(0, -1).every(({ term }) => isQualifierTerm(term));
  if (!next || !isGeneric || !['salad', 'smoothie'].includes(getLastTerm(phrase))) return false;
  const startsWithLeaves = next.nameTokens.some(({ term }) => SALAD_LEAF_TERMS.has(term));
  return next.boundary === 'composition' || (startsWithLeaves && next.boundary !== 'and');
}

/** Splits an unpunctuated list such as "eggs toast coffee". Returns null unless every word is part of a food. */
function splitFoodRun(index: FoodIndex, tokens: readonly Token[]): Token[][] | null {
  if (tokens.length === 0) return [];
  for (let end = Math.min(tokens.length, MAX_RUN_NAME_LENGTH); end > 0; end -= 1) {
    if (!matchTokens(index, tokens.slice(0, end))) continue;
    const rest = splitFoodRun(index, tokens.slice(end));
    return rest && [tokens.slice(0, end), ...rest];
  }
  return null;
}

/** Returns the names of the foods in `phrase`, or none if it names a dish or has an unknown word. */
function splitPhraseNames(index: FoodIndex, phrase: Phrase): Token[][] {
  const isDish = DISH_TERMS.has(getLastTerm(phrase)) || getLastTerm(phrase) === 'salad';
  if (isDish || phrase.nameTokens.length > MAX_RUN_LENGTH) return [];
  return splitFoodRun(index, phrase.nameTokens) ?? [];
}

/** Two foods side by side are usually one dish ("banana bread"), unless the first is a plural. */
function findListedNames(index: FoodIndex, phrase: Phrase): Token[][] | null {
  const names = splitPhraseNames(index, phrase);
  const startsWithPlural = names[0]?.slice(-1).some(({ word, term }) => word.endsWith('s') && word !== term);
  return names.length > 2 || startsWithPlural ? names : null;
}

function createMention(
  index: FoodIndex,
  tokens: readonly Token[],
  statedAmount: Amount | null,
  connector = '',
): FoodMention {
  const amount = statedAmount ?? { ...NO_AMOUNT, size: SIZE_BY_WORD.get(getWord(tokens, 0)) ?? null };
  const label = resolveLabel(index, joinTokens(tokens), amount, MEAL_LABEL_RULES);
  // With no amount, "chilli" can be the pepper or the stew.
  const isAmbiguous = !statedAmount && tokens.length === 1 && tokens[0]?.term === 'chilli';
  return { label, food: matchFood(index, label), amount, connector, isAmbiguous };
}

function createMentions(index: FoodIndex, phrase: Phrase): FoodMention[] {
  const { nameTokens, amount, boundary, boundaryTokens } = phrase;
  const isJoined = boundary === 'connector' || boundary === 'composition';
  const connector = isJoined ? getWord(boundaryTokens, boundaryTokens.length - 1) : '';
  const mention = createMention(index, nameTokens, amount, connector);
  if (mention.food) return [mention];
  if (boundary === 'context' || nameTokens.every(({ term }) => isNeutralTerm(term))) return [];
  const names = findListedNames(index, phrase);
  return (
    names?.map((tokens, position) => ({
      ...createMention(index, tokens, position === 0 ? amount : null),
      isAmbiguous: true,
    })) ?? [mention]
  );
}

/** Returns true when `next` gives the amount of the same food: "rice, about a cup of rice", "2 eggs, no 3 eggs". */
function isRestated(index: FoodIndex, phrase: Phrase, next: Phrase | undefined): boolean {
  if (!next?.amount || (phrase.amount && next.boundary !== 'no')) return false;
  const food = matchTokens(index, phrase.nameTokens);
  return food !== null && food === matchTokens(index, next.nameTokens);
}

/** Returns true when `phrase` only says where a food came from: "from Chili's", "pizza from a large pizza". */
function isOrigin(index: FoodIndex, phrase: Phrase, previous: Phrase | undefined): boolean {
  if (getWord(phrase.boundaryTokens, 0) !== 'from') return false;
  const isSameFood = matchTokens(index, phrase.nameTokens) === matchTokens(index, previous?.nameTokens ?? []);
  return isSameFood || PROPER_NAME_PATTERN.test(joinTokens(phrase.nameTokens));
}

/** In "went to the pub for scampi" no food precedes "for", so what follows it is the meal, not a remark. */
function promoteMealRemark(phrases: readonly Phrase[]): Phrase[] {
  return phrases.map((phrase, phraseIndex) => {
    const isMeal =
      getWord(phrase.boundaryTokens, 0) === 'for' &&
      phrases[phraseIndex + 1]?.boundary !== 'sentence' &&
      phrases.slice(0, phraseIndex).every(({ boundary }) => boundary === 'context');
    return isMeal ? { ...phrase, boundary: 'sentence' } : phrase;
  });
}

/** Lists the foods that `text` says were eaten, in order. */
export function findFoodMentions(index: FoodIndex, text: string): FoodMention[] {
  const phrases = promoteMealRemark(
    removeNegatedPhrases(index, mergePhrases(index, splitPhrases(index, text))),
  );
  const mentions = phrases.flatMap((phrase, position) => {
    const next = phrases[position + 1];
    if (isOrigin(index, phrase, phrases[position - 1])) return [];
    return isDescribedByIngredients(phrase, next) || isRestated(index, phrase, next)
      ? []
      : createMentions(index, phrase);
  });
  return adjustDishParts(index, mentions);
}
