import { citeMeasured, estimateFromCitation, estimateFromFood, fillSubgroups, NO_MILK } from '../evidence';
import type { FoodCategory } from '../food-record';

export const GRAINS: FoodCategory = {
  name: 'Grains and pasta',
  cutoffGroup: 'staple',
  foods: [
    {
      id: 'rice-white-cooked',
      name: 'Rice, white, cooked',
      emoji: '🍚',
      aliases: ['rice', 'white rice'],
      servingG: 180,
      measuresG: { cup: 158 },
      ...fillSubgroups(citeMeasured('Chumpitazi 2018', 'rice, white, cooked', 'trace')),
      fructose: estimateFromCitation(
        citeMeasured('BLS 4.0', 'C359000 Rice parboiled, raw', { fructose: 0.02, glucose: 0.11 }),
        0.33,
        'diluted by boiling',
      ),
      lactose: NO_MILK,
    },
    {
      id: 'pasta-wheat-cooked',
      name: 'Pasta, wheat, cooked',
      emoji: '🍝',
      aliases: ['pasta', 'spaghetti'],
      servingG: 180,
      measuresG: { cup: 140 },
      fructose: estimateFromCitation(
        citeMeasured('BLS 4.0', 'C219300 Durum wheat semolina', { fructose: 0.01378, glucose: 0.02584 }),
        0.42,
        'diluted by boiling',
      ),
      lactose: NO_MILK,
      fructan: citeMeasured('Ferjančič 2024', 'pasta, wheat, cooked', 0.33),
      gos: estimateFromCitation(
        citeMeasured('Natale 2025', 'semolina, raw', 0.237),
        0.42,
        'raffinose only; diluted by boiling',
      ),
      sorbitol: estimateFromFood('bread-white'),
      mannitol: estimateFromFood('bread-white'),
    },
  ],
};
