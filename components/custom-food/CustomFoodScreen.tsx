import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../design-system';
import { MAX_NAME_LENGTH } from '../../domain/foods/custom-food';
import { useStoredFoodQuery } from '../../hooks/foods/useFoods';
import type { FoodTargetParams } from '../../hooks/foods/useFoodTarget';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { useFirstLoadedData } from '../shared/useFirstLoadedData';
import { CustomFoodForm } from './CustomFoodForm';

function StoredFoodScreen({ foodId }: { foodId: string }): ReactElement {
  const foodQuery = useStoredFoodQuery(foodId);
  const storedFood = useFirstLoadedData(foodQuery.data);
  if (storedFood) return <CustomFoodForm storedFood={storedFood} initialName="" />;
  return (
    <Screen title="Edit food">
      <QueryView query={foodQuery}>
        {() => (
          <MissingRecordView
            icon="food-apple-outline"
            title="Food not found"
            message="It may have been deleted."
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** With `target`, which the search passes, a new food continues to its amount sheet. */
export function CustomFoodScreen(): ReactElement {
  const router = useRouter();
  // Returning from the ingredient search replaces the route's parameters, so the first ones are kept.
  const [{ id, name = '', target, itemId }] =
    useState(useLocalSearchParams<FoodTargetParams & { id?: string; name?: string }>());
  if (id) return <StoredFoodScreen foodId={id} />;

  function openAmountSheet(foodId: string): void {
    router.replace({ pathname: '/food/[id]', params: { id: foodId, target, itemId } });
  }

  return (
    <CustomFoodForm
      storedFood={null}
      initialName={name.slice(0, MAX_NAME_LENGTH)}
      onSaved={target && openAmountSheet}
    />
  );
}
