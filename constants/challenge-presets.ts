import type { ChallengeTarget } from '../domain/protocol/challenge';

export interface ChallengePreset extends ChallengeTarget {
  /** The id of a built-in food in which `subgroup` dominates. */
  foodId: string;
  testFood: string;
  emoji: string;
  dosesG: readonly [number, number, number];
}

/** The suggested plan, in the suggested order. docs/protocol.md gives the source of the doses. */
export const CHALLENGE_PRESETS: readonly ChallengePreset[] = [
  {
    subgroup: 'lactose',
    fructanSource: null,
    foodId: 'milk-whole',
    testFood: 'Milk',
    emoji: '🥛',
    dosesG: [125, 250, 375],
  },
  {
    subgroup: 'fructose',
    fructanSource: null,
    foodId: 'mango',
    testFood: 'Mango',
    emoji: '🥭',
    dosesG: [50, 100, 150],
  },
  {
    subgroup: 'sorbitol',
    fructanSource: null,
    foodId: 'apricot',
    testFood: 'Apricot',
    emoji: '🍑',
    dosesG: [40, 80, 120],
  },
  {
    subgroup: 'mannitol',
    fructanSource: null,
    foodId: 'celery',
    testFood: 'Celery',
    emoji: '🥬',
    dosesG: [25, 50, 75],
  },
  {
    subgroup: 'gos',
    fructanSource: null,
    foodId: 'butter-beans-canned',
    testFood: 'Butter beans',
    emoji: '🫘',
    dosesG: [40, 80, 120],
  },
  {
    subgroup: 'fructan',
    fructanSource: 'wheat',
    foodId: 'pasta-wheat-cooked',
    testFood: 'Cooked pasta',
    emoji: '🍝',
    dosesG: [75, 150, 225],
  },
  {
    subgroup: 'fructan',
    fructanSource: 'garlic',
    foodId: 'garlic',
    testFood: 'Garlic',
    emoji: '🧄',
    dosesG: [1, 2, 3],
  },
  {
    subgroup: 'fructan',
    fructanSource: 'onion',
    foodId: 'onion',
    testFood: 'Onion',
    emoji: '🧅',
    dosesG: [13, 26, 39],
  },
  {
    subgroup: 'fructan',
    fructanSource: 'other',
    foodId: 'grapefruit',
    testFood: 'Grapefruit',
    emoji: '🍊',
    dosesG: [80, 160, 240],
  },
];
