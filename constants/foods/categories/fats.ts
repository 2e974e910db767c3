import { fillSubgroups, NOT_IN_FAT } from '../evidence';
import type { FoodCategory } from '../food-record';

export const FATS: FoodCategory = {
  name: 'Oils and fats',
  cutoffGroup: 'other',
  foods: [
    {
      id: 'olive-oil',
      name: 'Olive oil',
      emoji: '🫒',
      aliases: [],
      servingG: 14,
      measuresG: { tablespoon: 13.5, cup: 216 },
      ...fillSubgroups(NOT_IN_FAT),
    },
  ],
};
