import { useState, type ReactElement } from 'react';
import { Button, ListCard } from '../../design-system';
import type { Food } from '../../domain/foods/food';
import { findMatchingAlias } from '../../domain/foods/search';
import type { Subgroup } from '../../domain/subgroups';
import { FoodRow } from '../food/FoodRow';

/** About two screens of rows. Rendering every result would delay each keystroke. */
const PAGE_SIZE = 16;

interface FoodResultsProps {
  foods: Food[];
  query: string;
  subgroup: Subgroup | null;
  onPressFood: (food: Food) => void;
}

export function FoodResults({ foods, query, subgroup, onPressFood }: FoodResultsProps): ReactElement {
  const [page, setPage] = useState({ foods, visibleCount: PAGE_SIZE });
  const visibleCount = page.foods === foods ? page.visibleCount : PAGE_SIZE;

  return (
    <>
      <ListCard>
        {foods.slice(0, visibleCount).map((food) => (
          <FoodRow
            key={food.id}
            food={food}
            subgroup={subgroup}
            alias={findMatchingAlias(food, query)}
            onPress={() => onPressFood(food)}
          />
        ))}
      </ListCard>
      {foods.length > visibleCount && (
        <Button
          variant="secondary"
          label={`Show more (${foods.length - visibleCount})`}
          onPress={() => setPage({ foods, visibleCount: visibleCount + 3 * PAGE_SIZE })}
        />
      )}
    </>
  );
}
