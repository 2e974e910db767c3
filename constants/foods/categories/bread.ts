import { citeMeasured, NO_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const BREAD: FoodCategory = {
  name: 'Bread',
  cutoffGroup: 'staple',
  foods: [
    {
      id: 'bread-white',
      name: 'Bread, white',
      emoji: '🍞',
      aliases: ['bread', 'toast', 'white bread'],
      servingG: 70,
      measuresG: { slice: 35 },
      fructose: citeMeasured('Varney 2017', 'bread, wheat', 0.16),
      lactose: NO_MILK,
      fructan: citeMeasured('Varney 2017', 'bread, wheat', 0.67),
      gos: citeMeasured('Varney 2017', 'bread, wheat', 0.2),
      sorbitol: citeMeasured('BLS 4.0', 'B311000 White bread/wheat bread', 'trace'),
      mannitol: citeMeasured('BLS 4.0', 'B311000 White bread/wheat bread', 'trace'),
    },
  ],
};
