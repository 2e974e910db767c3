import type { FoodCategory } from '../food-record';
import { BREAD } from './bread';
import { CEREALS } from './cereals';
import { CHEESE } from './cheese';
import { DRINKS } from './drinks';
import { FATS } from './fats';
import { FISH } from './fish';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { MEAT } from './meat';
import { MILK } from './milk';
import { PULSES } from './pulses';
import { VEGETABLES } from './vegetables';

export const FOOD_CATEGORIES: FoodCategory[] = [
  FRUIT,
  VEGETABLES,
  PULSES,
  GRAINS,
  CEREALS,
  BREAD,
  MILK,
  CHEESE,
  MEAT,
  FISH,
  FATS,
  DRINKS,
];
