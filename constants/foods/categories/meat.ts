import { fillSubgroups, NOT_IN_ANIMALS } from '../evidence';
import type { FoodCategory } from '../food-record';

export const MEAT: FoodCategory = {
  name: 'Meat and eggs',
  cutoffGroup: 'other',
  foods: [
    {
      id: 'egg',
      name: 'Egg',
      emoji: '🥚',
      aliases: [],
      servingG: 100,
      measuresG: { large: 50, medium: 44 },
      ...fillSubgroups(NOT_IN_ANIMALS),
    },
    {
      id: 'chicken-breast',
      name: 'Chicken breast',
      emoji: '🍗',
      aliases: ['chicken'],
      servingG: 140,
      measuresG: { breast: 172, cup: 140 },
      ...fillSubgroups(NOT_IN_ANIMALS),
    },
  ],
};
