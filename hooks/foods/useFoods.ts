import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  deleteStoredFood,
  findStoredFood,
  listCustomFoods,
  listFoodsById,
  pinFood,
  saveStoredFood,
  unpinFood,
  type StoredFood,
} from '../../db/repositories/foods';
import { BUILTIN_FOODS, findBuiltinFood } from '../../domain/foods/catalog';
import type { Food } from '../../domain/foods/food';
import { createFoodIndex, type FoodIndex } from '../../domain/foods/search';
import { useServices } from '../../providers/services';
import { queryKeys } from '../query-keys';
import { useDiaryMutation, useDiaryQuery } from '../useDiary';

export type { StoredFood };

const NO_FOODS: Food[] = [];

/** react-query keeps an array's identity while its content is unchanged, so each index is built once. */
const indexesByCustomFoods = new WeakMap<Food[], FoodIndex>();

export function useCustomFoodsQuery(): UseQueryResult<Food[]> {
  return useDiaryQuery(queryKeys.customFoods(), listCustomFoods);
}

export function useFoodQuery(foodId: string): UseQueryResult<Food | null> {
  return useDiaryQuery(
    queryKeys.food(foodId),
    async (queries) => (await listFoodsById(queries, [foodId]))[0] ?? null,
    { initialData: findBuiltinFood(foodId) ?? undefined },
  );
}

export function useSaveCustomFood(): UseMutationResult<void, Error, StoredFood> {
  return useDiaryMutation(saveStoredFood);
}

export function useDeleteCustomFood(): UseMutationResult<void, Error, string> {
  return useDiaryMutation(deleteStoredFood);
}

export function useSetFoodPinned(): UseMutationResult<void, Error, { foodId: string; isPinned: boolean }> {
  const { clock } = useServices();
  return useDiaryMutation((queries, { foodId, isPinned }) =>
    isPinned ? pinFood(queries, foodId, clock.getNow().getTime()) : unpinFood(queries, foodId),
  );
}

export function useStoredFoodQuery(foodId: string): UseQueryResult<StoredFood | null> {
  return useDiaryQuery(queryKeys.storedFood(foodId), (queries) => findStoredFood(queries, foodId));
}

/** Returns a function that gets the index of built-in and custom foods, and builds it on the first call. */
export function useFoodIndexGetter(): () => FoodIndex {
  const { data } = useCustomFoodsQuery();
  const customFoods = data?.length ? data : NO_FOODS;
  return () => {
    const index =
      indexesByCustomFoods.get(customFoods) ?? createFoodIndex([...customFoods, ...BUILTIN_FOODS]);
    indexesByCustomFoods.set(customFoods, index);
    return index;
  };
}
