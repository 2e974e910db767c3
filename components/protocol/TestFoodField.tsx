import type { ReactElement } from 'react';
import { Column, ListCard, ListRow, TextField, Tile } from '../../design-system';
import type { FoodSnapshot } from '../../domain/foods/food';
import { searchFoods } from '../../domain/foods/search';
import type { ChallengeTarget } from '../../domain/protocol/challenge';
import { isDominantSubgroup, MAX_TEST_FOOD_LENGTH } from '../../domain/protocol/challenge-form';
import { findListedFructanSource } from '../../domain/protocol/food-results';
import { FRUCTAN_SOURCE_LABELS } from '../../domain/protocol/labels';
import { getSubgroupNoun } from '../../domain/subgroups';
import { useFoodIndexGetter } from '../../hooks/foods/useFoods';

const MAX_SUGGESTION_COUNT = 3;

interface TestFoodFieldProps {
  target: ChallengeTarget;
  testFood: string;
  food: FoodSnapshot | null;
  error: string | undefined;
  onChange: (testFood: string, food: FoodSnapshot | null) => void;
}

function getHint(food: FoodSnapshot | null, target: ChallengeTarget): string {
  if (!food) return 'Pick a match to get estimates, or keep your own wording.';
  const listedSource = findListedFructanSource(food.id);
  if (target.fructanSource && listedSource && listedSource !== target.fructanSource) {
    return `This food tests ${listedSource} fructans. Choose ${FRUCTAN_SOURCE_LABELS[listedSource]} above.`;
  }
  const noun = getSubgroupNoun(target.subgroup);
  return isDominantSubgroup(food, target.subgroup)
    ? `Estimates come from “${food.name}”.`
    : `This food may not be a clear test of ${noun}: it has little, or more of something else.`;
}

/** A text field that offers catalogue foods until one is picked. */
export function TestFoodField({ target, testFood, food, error, onChange }: TestFoodFieldProps): ReactElement {
  const getFoodIndex = useFoodIndexGetter();
  const isSearching = !food && testFood.trim() !== '';
  const suggestions = isSearching ? searchFoods(getFoodIndex(), testFood).slice(0, MAX_SUGGESTION_COUNT) : [];
  return (
    <Column gap="sm">
      <TextField
        label="Test food"
        value={testFood}
        maxLength={MAX_TEST_FOOD_LENGTH}
        autoCorrect={false}
        error={error}
        hint={
          isSearching && suggestions.length === 0
            ? 'Not in the food list, so its doses have no estimate.'
            : getHint(food, target)
        }
        onChangeText={(text) => onChange(text, null)}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((suggestion) => (
            <ListRow
              key={suggestion.id}
              title={suggestion.name}
              leading={<Tile emoji={suggestion.emoji} />}
              onPress={() => onChange(suggestion.name, suggestion)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}
