import { citeMeasured, estimateFromCitation, NO_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const CEREALS: FoodCategory = {
  name: 'Breakfast cereals',
  cutoffGroup: 'staple',
  foods: [
    {
      id: 'oats',
      name: 'Oats',
      emoji: '🥣',
      aliases: ['rolled oats', 'porridge oats'],
      servingG: 40,
      measuresG: { cup: 81 },
      fructose: citeMeasured('BLS 4.0', 'C133000 Oat flakes', 'trace'),
      lactose: NO_MILK,
      fructan: citeMeasured('Ferjančič 2024', 'oat flakes, raw', 0.32),
      gos: estimateFromCitation(
        citeMeasured('Natale 2025', 'oat flour, raw', 0.265),
        1,
        'the same grain, milled',
      ),
      sorbitol: estimateFromCitation(
        citeMeasured('Yao 2014', 'oat bran, raw', 0),
        1,
        'part of the same grain',
      ),
      mannitol: estimateFromCitation(
        citeMeasured('Yao 2014', 'oat bran, raw', 0),
        1,
        'part of the same grain',
      ),
    },
  ],
};
