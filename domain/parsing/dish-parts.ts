import { matchFood, type FoodIndex } from '../foods/search';
import { NO_AMOUNT, type Amount } from './amount';
import type { FoodMention } from './meal-mentions';

/** What remains of a dish, by its id, without its cow's milk or its wheat bun. */
const DISH_BASES: Record<string, { part: 'milk' | 'bread'; label: string; unit: string | null }> = {
  'porridge-milk': { part: 'milk', label: 'oats', unit: null },
  latte: { part: 'milk', label: 'espresso', unit: 'shot' },
  burger: { part: 'bread', label: 'ground beef', unit: null },
  'hot-dog': { part: 'bread', label: 'sausage', unit: 'piece' },
};
const SPLASH_DRINK_IDS = ['coffee', 'tea-black', 'tea-peppermint', 'tea-chamomile'];
const SANDWICH_PATTERN = / ?\b(sandwich|sandwiches|toastie)$/i;

/** Returns the part of the previous dish that `mention` stands for. */
function getAddedPart(mention: FoodMention | undefined): 'milk' | 'bread' | null {
  if (!mention?.food || !['with', 'in', 'on', 'using'].includes(mention.connector)) return null;
  if (mention.food.measures.some(({ unit }) => unit === 'splash')) return 'milk';
  // A burger "with bread" has bread on the side, unless it is the gluten-free bun.
  const isWrapping = mention.connector !== 'with' || mention.food.id === 'bread-gluten-free';
  return mention.food.category === 'Bread' && isWrapping ? 'bread' : null;
}

function createBaseMention(index: FoodIndex, label: string, amount: Amount): FoodMention {
  return { label, food: matchFood(index, label), amount, connector: '' };
}

/**
 * Replaces the part of a dish that the description names separately. "Porridge with oat milk" has no cow's
 * milk, "a ham sandwich on gluten-free bread" has no wheat, and "tea with oat milk" has a splash, not a glass.
 */
export function adjustDishParts(index: FoodIndex, mentions: readonly FoodMention[]): FoodMention[] {
  return mentions.flatMap((mention, position) => {
    const { label, food, amount } = mention;
    const addedPart = getAddedPart(mentions[position + 1]);
    const base = DISH_BASES[food?.id ?? ''];
    if (base?.part === addedPart)
      return createBaseMention(index, base.label, { ...NO_AMOUNT, unit: base.unit });
    if (addedPart === 'bread' && SANDWICH_PATTERN.test(label)) {
      const fillings = label.replace(SANDWICH_PATTERN, '').split(' and ').filter(Boolean);
      return fillings.map((filling) => createBaseMention(index, filling, NO_AMOUNT));
    }
    const isInDrink = SPLASH_DRINK_IDS.includes(mentions[position - 1]?.food?.id ?? '');
    const isSplash =
      isInDrink && getAddedPart(mention) === 'milk' && amount.quantity === null && amount.unit === null;
    return isSplash ? { ...mention, amount: { ...amount, unit: 'splash' } } : mention;
  });
}
