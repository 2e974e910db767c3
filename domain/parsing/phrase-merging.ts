import { DISH_WORDS, FILLING_WORDS } from '../../constants/matching/speech';
import type { Food } from '../foods/food';
import { isQualifierTerm } from '../foods/qualifiers';
import { matchFood, type FoodIndex } from '../foods/search';
import { createTermSet } from '../foods/terms';
import { isMeasurementUnit, NO_AMOUNT, type Amount } from './amount';
import type { Phrase } from './meal-phrases';
import { joinTokens, splitTokens, type Token } from './tokens';

export const DISH_TERMS = createTermSet(DISH_WORDS);
const FILLING_TERMS = createTermSet(FILLING_WORDS);
const SLICED_DISH_TERMS = createTermSet('pizza pie cake quiche tart');

export function matchTokens(index: FoodIndex, tokens: readonly Token[]): Food | null {
  return matchFood(index, joinTokens(tokens));
}

export function getLastTerm({ nameTokens }: Phrase): string {
  return nameTokens[nameTokens.length - 1]?.term ?? '';
}

/** Returns true if `phrase` takes over the boundary of the empty phrase before it: "for lunch, rice". */
function inheritsBoundary({ boundary, amount }: Phrase, skippedBoundary: Phrase['boundary']): boolean {
  if (boundary !== 'comma' && boundary !== 'and') return false;
  // "No, three eggs" is a correction.
  return (
    skippedBoundary === 'sentence' ||
    skippedBoundary === 'composition' ||
    (skippedBoundary === 'no' && amount !== null)
  );
}

function removeEmptyPhrases(phrases: readonly Phrase[]): Phrase[] {
  const keptPhrases: Phrase[] = [];
  let skippedBoundary: Phrase['boundary'] | null = null;
  for (const phrase of phrases) {
    const boundary: Phrase['boundary'] =
      skippedBoundary && inheritsBoundary(phrase, skippedBoundary) ? skippedBoundary : phrase.boundary;
    const isEmpty = phrase.nameTokens.length === 0 && !phrase.amount;
    if (!isEmpty) keptPhrases.push({ ...phrase, boundary });
    skippedBoundary = isEmpty ? boundary : null;
  }
  return keptPhrases;
}

/** Returns true for the two halves of "ham and cheese sandwich". */
function isSplitDish(index: FoodIndex, first: Phrase, second: Phrase): boolean {
  const dishTerm = getLastTerm(second);
  if (second.boundary !== 'and' || second.nameTokens.length < 2 || !DISH_TERMS.has(dishTerm)) return false;
  // The word is compared, not the term, because a plural is a food of its own: "eggs and tomato soup".
  const isFilling = FILLING_TERMS.has(first.nameTokens[first.nameTokens.length - 1]?.word ?? '');
  const isPortioned = ['gram', 'ounce', 'slice', 'piece'].includes(first.amount?.unit ?? '');
  const isSecondKnown = matchTokens(index, second.nameTokens) !== null;
  const isSecondFilled =
    FILLING_TERMS.has(second.nameTokens[0]?.term ?? '') && !/juice|sauce|dressing/.test(dishTerm);
  return isFilling && (isSecondFilled || !isSecondKnown) && (!isPortioned || SLICED_DISH_TERMS.has(dishTerm));
}

/** Returns the tokens of both names, joined by "and" if the text has it, and else by a comma. */
function joinNames(first: Phrase, second: Phrase): Token[] {
  const conjunction = second.boundary === 'and' ? ' and ' : ', ';
  return splitTokens(joinTokens(first.nameTokens) + conjunction + joinTokens(second.nameTokens));
}

/** Returns true when two neighbouring phrases name one food. */
function isSameFood(index: FoodIndex, first: Phrase, second: Phrase): boolean {
  if (second.amount || first.nameTokens.length === 0 || second.nameTokens.length === 0) return false;
  if (second.boundary === 'negation' || second.boundary === 'no') return false;
  // "Pasta, which was gluten free".
  if (getLastTerm(second) === 'free' && second.nameTokens.length === 2) return true;
  if (second.boundary !== 'and' && second.boundary !== 'comma') return false;

  // "Peeled, chopped cucumber".
  const isFirstModifier =
    first.nameTokens.every(({ term }) => isQualifierTerm(term)) && !matchTokens(index, first.nameTokens);
  // "Spring onions (green part)".
  const isSecondModifier =
    second.boundary === 'comma' &&
    !matchTokens(index, second.nameTokens) &&
    matchTokens(index, joinNames(first, second)) !== null;
  return isFirstModifier || isSecondModifier || isSplitDish(index, first, second);
}

function joinSplitNames(index: FoodIndex, phrases: readonly Phrase[]): Phrase[] {
  const joinedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = joinedPhrases[joinedPhrases.length - 1];
    if (previous && isSameFood(index, previous, phrase)) previous.nameTokens = joinNames(previous, phrase);
    else joinedPhrases.push({ ...phrase });
  }
  return joinedPhrases;
}

/** Returns true if the amount of `phrase`, which has no name, describes the food of `previous`. */
function isTrailingAmount(previous: Phrase, { amount, boundary }: Phrase): boolean {
  if (boundary === 'context' || (boundary === 'sentence' && amount?.unit === null)) return false;
  return (
    !previous.amount || (!isMeasurementUnit(previous.amount.unit) && isMeasurementUnit(amount?.unit ?? null))
  );
}

/** Multiplies the two amounts of "3 eggs, 60 g each" or "a pizza but I ate half". Null for any other pair. */
function multiplyAmounts(previous: Phrase, { amount, isAmountEach, boundary }: Phrase): Amount | null {
  if (!amount?.quantity) return null;
  const quantity = (previous.amount?.quantity ?? 1) * amount.quantity;
  if (isAmountEach && !isMeasurementUnit(previous.amount?.unit ?? null)) return { ...amount, quantity };
  const isShareEaten = boundary === 'sentence' && amount.unit === null && amount.quantity < 1;
  return isShareEaten ? { ...(previous.amount ?? NO_AMOUNT), quantity } : null;
}

/** Gives each amount to the name before it in "rice 150 g chicken 200 g" and "rice, about 150 g". */
function attachTrailingAmounts(phrases: readonly Phrase[]): Phrase[] {
  const namedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    if (phrase.nameTokens.length > 0) {
      namedPhrases.push({ ...phrase });
      continue;
    }
    const previous = namedPhrases[namedPhrases.length - 1];
    const multipliedAmount = previous && multiplyAmounts(previous, phrase);
    if (multipliedAmount) {
      previous.amount = multipliedAmount;
      continue;
    }
    let runStart = namedPhrases.length - 1;
    while (runStart > 0 && namedPhrases[runStart]?.boundary === 'none') runStart -= 1;
    const isAmountLastRun = phrase.boundary === 'none' && !namedPhrases[runStart]?.amount;
    const owners = namedPhrases.slice(isAmountLastRun ? runStart : -1);
    if (!owners[0] || !isTrailingAmount(owners[0], phrase)) continue;
    owners.forEach((owner, position) => {
      owner.amount = (owners[position + 1] ?? phrase).amount;
    });
  }
  return namedPhrases;
}

/** Gives the amount of "100 g each of rice and beans" to every food of the list. */
function distributeAmounts(phrases: readonly Phrase[]): Phrase[] {
  let sharedAmount: Amount | null = null;
  return phrases.map((phrase) => {
    const isListed = !phrase.amount && (phrase.boundary === 'and' || phrase.boundary === 'comma');
    if (!isListed) sharedAmount = phrase.isAmountEach ? phrase.amount : null;
    return isListed ? { ...phrase, amount: sharedAmount } : phrase;
  });
}

/** Merges the phrases that describe one food, so that each remaining phrase has a name. */
export function mergePhrases(index: FoodIndex, phrases: readonly Phrase[]): Phrase[] {
  return distributeAmounts(attachTrailingAmounts(joinSplitNames(index, removeEmptyPhrases(phrases))));
}
