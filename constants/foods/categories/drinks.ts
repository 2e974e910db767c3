import { citeMeasured, estimateAmount, NO_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const DRINKS: FoodCategory = {
  name: 'Drinks',
  cutoffGroup: 'other',
  foods: [
    {
      id: 'coffee',
      name: 'Coffee, black',
      emoji: '☕',
      aliases: ['coffee'],
      servingG: 237,
      measuresG: { cup: 237 },
      fructose: citeMeasured('BLS 4.0', 'N410100 Coffee (infusion)', { fructose: 0, glucose: 0 }),
      lactose: NO_MILK,
      fructan: estimateAmount(0, 'roasting destroys the oligosaccharides of the green bean'),
      gos: estimateAmount(0, 'roasting destroys the oligosaccharides of the green bean'),
      sorbitol: citeMeasured('BLS 4.0', 'N410100 Coffee (infusion)', 0),
      mannitol: citeMeasured('BLS 4.0', 'N410100 Coffee (infusion)', 0),
    },
  ],
};
