import type { MealType } from '../../domain/meals/meal';

/** Grams by built-in food id. */
export type Dish = Record<string, number>;

export const EVERYDAY_DISHES: Record<MealType, Dish[]> = {
  breakfast: [
    { oats: 30, 'milk-lactose-free': 150, blueberries: 20 },
    { egg: 100, spinach: 30, coffee: 200 },
    { 'rice-cereal': 30, 'milk-lactose-free': 150, coffee: 200 },
  ],
  lunch: [
    { 'chicken-breast': 130, lettuce: 50, cucumber: 50, 'olive-oil': 10 },
    { potato: 200, tuna: 90, mayonnaise: 15 },
    { egg: 100, cheddar: 30, tomato: 40 },
    { 'rice-white-cooked': 170, prawns: 100, 'bok-choy': 60 },
  ],
  snack: [{ kiwi: 75 }, { 'rice-cakes': 18, cheddar: 20 }, { mandarin: 75 }, { popcorn: 20 }],
  dinner: [
    { salmon: 140, 'rice-white-cooked': 130, spinach: 50 },
    { 'beef-steak': 150, potato: 140, carrot: 50 },
    { 'chicken-thigh': 150, 'rice-noodles-cooked': 140, 'garlic-infused-oil': 10 },
    { 'white-fish': 150, potato: 140, butter: 10 },
  ],
};

/** These raise the demo person's severity. */
export const FRUCTAN_DINNERS: Dish[] = [
  { 'pasta-wheat-cooked': 200, 'beef-mince': 100, onion: 40 },
  { 'chicken-breast': 140, 'rice-white-cooked': 130, onion: 50, garlic: 4 },
];

/** These exceed other budgets and have no effect on the demo person. */
export const HARMLESS_SNACKS: Dish[] = [
  { apple: 150 },
  { 'yoghurt-plain': 150 },
  { celery: 60, 'peanut-butter': 15 },
];
