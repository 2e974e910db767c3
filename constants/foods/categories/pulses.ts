import { citeMeasured, estimateFromCitation, NO_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const PULSES: FoodCategory = {
  name: 'Pulses and soya',
  cutoffGroup: 'staple',
  foods: [
    {
      id: 'butter-beans-canned',
      name: 'Butter beans, canned',
      emoji: '🫘',
      aliases: ['butter beans'],
      servingG: 120,
      measuresG: { can: 240, cup: 170 },
      fructose: citeMeasured('BLS 4.0', 'G780432 Lima bean/butter bean, mature, boiled', 'trace'),
      lactose: NO_MILK,
      fructan: citeMeasured('Ferjančič 2024', 'beans, species not stated, canned', 0.24),
      gos: estimateFromCitation(
        citeMeasured('Liljebo 2020', 'white bean, cooked', 0.42),
        1,
        'another large white bean',
      ),
      sorbitol: citeMeasured('Yao 2014', 'lima bean, boiled, cooked', 0),
      mannitol: citeMeasured('Yao 2014', 'lima bean, boiled, cooked', 0.1),
    },
  ],
};
