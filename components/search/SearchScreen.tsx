import { useLocalSearchParams, useRouter } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  Chip,
  ChipScroller,
  ListCard,
  ListRow,
  Screen,
  SearchField,
  StateView,
  Tile,
} from '../../design-system';
import type { Food } from '../../domain/foods/food';
import { portionFieldSchema, UNMATCHED_PORTION_G } from '../../domain/foods/portion';
import { capitalizeFirstLetter, formatCount } from '../../domain/format';
import { getSubgroupNoun, SUBGROUP_LABELS, SUBGROUPS, type Subgroup } from '../../domain/subgroups';
import { CUSTOM_FOOD_ROUTE, useFoodTarget } from '../../hooks/foods/useFoodTarget';
import { FoodResults } from './FoodResults';
import { ParsedMealPreview } from './ParsedMealPreview';
import { useFoodSearch } from './useFoodSearch';

export const SEARCH_PLACEHOLDER = 'Search, or type “2 eggs, 150 g rice”';
const MAX_QUERY_LENGTH = 500;

/** The ways to log a food that the search does not have. */
function MissingFoodOptions({ name }: { name: string }): ReactElement {
  const router = useRouter();
  const { params, replacedItem, submitItems } = useFoodTarget();
  const portionG = portionFieldSchema.safeParse(replacedItem?.portionText).data ?? UNMATCHED_PORTION_G;
  return (
    <ListCard>
      <ListRow
        leading={<Tile icon="help-circle-outline" color="action" />}
        title={`Add “${name}” with no estimate`}
        subtitle="It is recorded, but not counted in the bars"
        aria-label="Add with no estimate"
        onPress={() => submitItems([{ label: name, portionG, food: null }])}
      />
      {params.target !== 'ingredients' && (
        <ListRow
          leading={<Tile icon="plus" color="action" />}
          title="Create a food"
          subtitle="From its ingredients, or from grams that you know"
          aria-label="Create a food"
          onPress={() => router.push({ pathname: CUSTOM_FOOD_ROUTE, params: { ...params, name } })}
        />
      )}
    </ListCard>
  );
}

export function SearchScreen(): ReactElement {
  const router = useRouter();
  const { query: initialQuery = '' } = useLocalSearchParams<{ query?: string }>();
  const { params, replacedItem, submitItems } = useFoodTarget();
  const [text, setText] = useState(initialQuery);
  const [subgroup, setSubgroup] = useState<Subgroup | null>(null);
  const query = useDeferredValue(text.trim());
  const { mealItems, foods } = useFoodSearch(query, subgroup);

  function openFood({ id }: Food): void {
    Keyboard.dismiss();
    router.push({ pathname: '/food/[id]', params: { ...params, id } });
  }

  function submitMealItems(): void {
    if (mealItems && query === text.trim()) submitItems(mealItems);
  }

  return (
    <Screen
      title={replacedItem ? 'Match food' : 'Add food'}
      backLabel="Cancel"
      subheader={
        <>
          <SearchField
            autoFocus
            label="Food or meal"
            placeholder={SEARCH_PLACEHOLDER}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitMealItems}
          />
          {!mealItems && (
            <ChipScroller>
              {[null, ...SUBGROUPS].map((option) => (
                <Chip
                  key={option ?? 'all'}
                  role="radio"
                  label={option ? SUBGROUP_LABELS[option] : 'All'}
                  isSelected={option === subgroup}
                  onPress={() => setSubgroup(option)}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
      footer={
        mealItems && (
          <Button label={`Add ${formatCount(mealItems.length, 'item')}`} onPress={submitMealItems} />
        )
      }
    >
      {mealItems && <ParsedMealPreview items={mealItems} />}
      {foods.length > 0 && (
        <FoodResults foods={foods} query={query} subgroup={subgroup} onPressFood={openFood} />
      )}
      {!mealItems && foods.length === 0 && (
        <StateView
          isCompact
          icon="magnify"
          title={subgroup ? `No match with ${getSubgroupNoun(subgroup)}` : 'No food found'}
          message={subgroup ? 'Choose All to search every food.' : 'Try a simpler name, or one of these.'}
        />
      )}
      {!mealItems && query !== '' && <MissingFoodOptions name={capitalizeFirstLetter(query)} />}
    </Screen>
  );
}
