import { fillSubgroups, NOT_IN_ANIMALS } from '../evidence';
import type { FoodCategory } from '../food-record';

export const FISH: FoodCategory = {
  name: 'Fish and seafood',
  cutoffGroup: 'other',
  foods: [
    {
      id: 'salmon',
      name: 'Salmon',
      emoji: '🐟',
      aliases: [],
      servingG: 130,
      measuresG: { fillet: 130 },
      ...fillSubgroups(NOT_IN_ANIMALS),
    },
  ],
};
