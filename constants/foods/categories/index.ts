import type { FoodCategory } from '../food-record';
import { ALCOHOL } from './alcohol';
import { BAKING } from './baking';
import { BEANS } from './beans';
import { BERRIES_AND_CITRUS } from './berries-and-citrus';
import { BREAD } from './bread';
import { CEREALS } from './cereals';
import { CHEESE } from './cheese';
import { COLD_DRINKS } from './cold-drinks';
import { CONDIMENTS } from './condiments';
import { DAIRY_ALTERNATIVES } from './dairy-alternatives';
import { DESSERTS } from './desserts';
import { FATS } from './fats';
import { FISH } from './fish';
import { FLOUR } from './flour';
import { GRAINS } from './grains';
import { HERBS } from './herbs';
import { HOT_DRINKS } from './hot-drinks';
import { LEAFY_VEGETABLES } from './leafy-vegetables';
import { LENTILS_AND_CHICKPEAS } from './lentils-and-chickpeas';
import { LIGHT_MEALS } from './light-meals';
import { MAIN_DISHES } from './main-dishes';
import { MEAT } from './meat';
import { MILK } from './milk';
import { NUTS_AND_SEEDS } from './nuts-and-seeds';
import { ONION_FAMILY } from './onion-family';
import { ORCHARD_FRUIT } from './orchard-fruit';
import { OTHER_VEGETABLES } from './other-vegetables';
import { PASTA } from './pasta';
import { PASTA_AND_RICE_DISHES } from './pasta-and-rice-dishes';
import { PODS_AND_CORN } from './pods-and-corn';
import { PRESERVED_FRUIT } from './preserved-fruit';
import { ROOT_VEGETABLES } from './root-vegetables';
import { SAUCES } from './sauces';
import { SNACKS } from './snacks';
import { SOUPS_AND_SALADS } from './soups-and-salads';
import { SOYA } from './soya';
import { SPICES } from './spices';
import { SQUASH_AND_PEPPERS } from './squash-and-peppers';
import { SWEETENERS } from './sweeteners';
import { TOMATOES_AND_PICKLES } from './tomatoes-and-pickles';
import { TROPICAL_FRUIT } from './tropical-fruit';

export const FOOD_CATEGORIES: FoodCategory[] = [
  ORCHARD_FRUIT,
  TROPICAL_FRUIT,
  BERRIES_AND_CITRUS,
  PRESERVED_FRUIT,
  LEAFY_VEGETABLES,
  ROOT_VEGETABLES,
  ONION_FAMILY,
  OTHER_VEGETABLES,
  SQUASH_AND_PEPPERS,
  PODS_AND_CORN,
  TOMATOES_AND_PICKLES,
  BEANS,
  LENTILS_AND_CHICKPEAS,
  SOYA,
  NUTS_AND_SEEDS,
  GRAINS,
  PASTA,
  BAKING,
  FLOUR,
  BREAD,
  CEREALS,
  MILK,
  CHEESE,
  DAIRY_ALTERNATIVES,
  MEAT,
  FISH,
  HERBS,
  SPICES,
  FATS,
  CONDIMENTS,
  SAUCES,
  SWEETENERS,
  SNACKS,
  DESSERTS,
  COLD_DRINKS,
  HOT_DRINKS,
  ALCOHOL,
  SOUPS_AND_SALADS,
  LIGHT_MEALS,
  MAIN_DISHES,
  PASTA_AND_RICE_DISHES,
];
