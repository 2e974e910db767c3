import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, IconButton, ListCard, ListRow, Screen, Section, StateView, Tile } from '../../design-system';
import type { Food } from '../../domain/foods/food';
import { formatPortion } from '../../domain/format';
import { getDefaultPortionG } from '../../domain/meals/history';
import { getMealEmoji, summarizeItems } from '../../domain/meals/summary';
import { useFoodHistoryQuery, type FoodHistory } from '../../hooks/meals/useQuickLog';
import { useDeleteSavedMeal } from '../../hooks/meals/useSavedMeals';
import { PinButton } from '../food/PinButton';
import { QueryView } from '../shared/QueryView';
import { hasQuickLogChips } from './QuickLogChips';

function QuickLogLists({ history }: { history: FoodHistory }): ReactElement {
  const router = useRouter();
  const deleteSavedMeal = useDeleteSavedMeal();

  if (!hasQuickLogChips(history)) {
    return (
      <StateView
        icon="star-outline"
        title="Nothing here yet"
        message="Foods that you log or pin, and meals that you name, appear here."
      >
        <Button label="Find a food" onPress={() => router.push('/search')} />
      </StateView>
    );
  }

  function renderFoods(foods: Food[]): ReactElement {
    return (
      <ListCard>
        {foods.map((food) => (
          <ListRow
            key={food.id}
            leading={<Tile emoji={food.emoji} />}
            title={food.name}
            subtitle={`One tap logs ${formatPortion(getDefaultPortionG(history.latestMeals, food))}`}
            accessory={<PinButton food={food} />}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <>
      {history.savedMeals.length > 0 && (
        <Section title="Saved meals">
          <ListCard>
            {history.savedMeals.map((savedMeal) => (
              <ListRow
                key={savedMeal.id}
                leading={<Tile emoji={getMealEmoji(savedMeal.items)} />}
                title={savedMeal.name}
                subtitle={summarizeItems(savedMeal.items)}
                subtitleLineCount={2}
                accessory={
                  <IconButton
                    icon="trash-can-outline"
                    color="secondary"
                    label={`Remove ${savedMeal.name}`}
                    onPress={() => deleteSavedMeal.mutate(savedMeal)}
                  />
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
      {history.pinnedFoods.length > 0 && <Section title="Pinned">{renderFoods(history.pinnedFoods)}</Section>}
      {history.frequentFoods.length > 0 && (
        <Section title="Logged often" footnote="These follow your recent meals. Pin one to keep it.">
          {renderFoods(history.frequentFoods)}
        </Section>
      )}
    </>
  );
}

export function QuickLogSettingsScreen(): ReactElement {
  const historyQuery = useFoodHistoryQuery();
  return (
    <Screen title="Your usual">
      <QueryView query={historyQuery}>{(history) => <QuickLogLists history={history} />}</QueryView>
    </Screen>
  );
}
