import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ListCard, Screen, StateView } from '../../design-system';
import { useCustomFoodsQuery } from '../../hooks/foods/useFoods';
import { CUSTOM_FOOD_ROUTE } from '../../hooks/foods/useFoodTarget';
import { FoodRow } from '../food/FoodRow';
import { QueryView } from '../shared/QueryView';

export function MyFoodsScreen(): ReactElement {
  const router = useRouter();
  const foodsQuery = useCustomFoodsQuery();
  return (
    <Screen
      title="My foods"
      footer={<Button icon="plus" label="Create a food" onPress={() => router.push(CUSTOM_FOOD_ROUTE)} />}
    >
      <QueryView query={foodsQuery}>
        {(foods) =>
          foods.length === 0 ? (
            <StateView
              icon="food-apple-outline"
              title="No foods of your own yet"
              message="Make one from its ingredients, or from grams that you know. It then appears in search."
            />
          ) : (
            <ListCard>
              {foods.map((food) => (
                <FoodRow
                  key={food.id}
                  food={food}
                  onPress={() => router.push({ pathname: CUSTOM_FOOD_ROUTE, params: { id: food.id } })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
