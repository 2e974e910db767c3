import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen, StateView } from '../../design-system';
import { MAX_NAME_LENGTH } from '../../domain/foods/custom-food';
import { useStoredFoodQuery } from '../../hooks/foods/useFoods';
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
          <StateView icon="food-apple-outline" title="Food not found" message="It may have been deleted." />
        )}
      </QueryView>
    </Screen>
  );
}

export function CustomFoodScreen(): ReactElement {
  // Returning from the ingredient search replaces the route's parameters, so the first ones are kept.
  const [{ id, name = '' }] = useState(useLocalSearchParams<{ id?: string; name?: string }>());
  if (id) return <StoredFoodScreen foodId={id} />;
  return <CustomFoodForm storedFood={null} initialName={name.slice(0, MAX_NAME_LENGTH)} />;
}
