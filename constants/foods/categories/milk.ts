import { citeMeasured, fillSubgroups, NOT_IN_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const MILK: FoodCategory = {
  name: 'Milk, cream and yoghurt',
  cutoffGroup: 'other',
  foods: [
    {
      id: 'milk-whole',
      name: 'Milk, whole',
      emoji: '🥛',
      aliases: ['milk', 'whole milk'],
      servingG: 244,
      measuresG: { cup: 244, glass: 244 },
      ...fillSubgroups(NOT_IN_MILK),
      lactose: citeMeasured('BLS 4.0', 'M111300 Whole milk, fresh, 3.5 % fat, pasteurised', 3.89),
    },
    {
      id: 'milk-lactose-free',
      name: 'Milk, lactose-free',
      emoji: '🥛',
      aliases: ['lactose-free milk'],
      servingG: 244,
      measuresG: { cup: 244, glass: 244 },
      ...fillSubgroups(NOT_IN_MILK),
      lactose: citeMeasured('Chumpitazi 2018', 'milk, lactose-free', 'trace'),
    },
  ],
};
