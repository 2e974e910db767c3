import { citeMeasured, fillSubgroups, NOT_IN_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const CHEESE: FoodCategory = {
  name: 'Cheese',
  cutoffGroup: 'other',
  foods: [
    {
      id: 'cheddar',
      name: 'Cheddar',
      emoji: '🧀',
      aliases: ['cheese', 'cheddar cheese'],
      servingG: 30,
      measuresG: { slice: 28, cup: 113 },
      ...fillSubgroups(NOT_IN_MILK),
      lactose: citeMeasured('CoFID 2021', '12-346 Cheese, Cheddar, English', 0.1),
    },
  ],
};
