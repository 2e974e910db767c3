import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  Row,
  Screen,
  spacing,
  Text,
  TextCard,
  Tile,
  useGoBack,
} from '../../design-system';
import { formatPortion } from '../../domain/format';
import { createDraftFromMeal } from '../../domain/meals/draft';
import { labelMeal } from '../../domain/meals/label';
import { calculateLoad } from '../../domain/meals/load';
import type { Meal, MealItem, MealMethod } from '../../domain/meals/meal';
import { getMealTypeLabel } from '../../domain/meals/summary';
import { createTimestamp, formatDateAndTime, getCalendarDate } from '../../domain/timestamp';
import { useDeleteMeal, useMealQuery } from '../../hooks/meals/useMeal';
import { useOpenMealReview } from '../../hooks/meals/useMealDraft';
import { useReviewPortions } from '../../hooks/meals/useQuickLog';
import { useDiaryDayQuery } from '../../hooks/useDiaryDay';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { BudgetCard } from '../budget/BudgetCard';
import { IngredientFlags } from '../food/IngredientFlags';
import { ProductCredit } from '../food/ProductCredit';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { ItemEstimates } from './ItemEstimates';
import { ItemHeading } from './ItemHeading';
import { MealLabelNote } from './MealLabel';
import { MealPhoto } from './MealPhoto';

const METHOD_DESCRIPTIONS: Record<MealMethod, string> = {
  camera: 'From a photo',
  library: 'From a photo',
  barcode: 'From a barcode',
  voice: 'From a description',
  url: 'From a recipe',
  manual: 'Entered by hand',
};

function LoggedItem({ item: { label, food, portionG } }: { item: MealItem }): ReactElement {
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.md }}>
      <Row gap="sm">
        <Column fill>
          <ItemHeading label={label} food={food} portionG={portionG} />
        </Column>
        <Text variant="bodyStrong">{formatPortion(portionG)}</Text>
      </Row>
      {food && <ItemEstimates food={food} portionG={portionG} />}
      {food && <IngredientFlags flags={food.flags} />}
    </Column>
  );
}

function MealContent({ meal }: { meal: Meal }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { clock, photoStore } = useServices();
  const dayQuery = useDiaryDayQuery(getCalendarDate(meal.eatenAt));
  const reviewPortions = useReviewPortions();
  const origin = meal.challengeDayId === null ? METHOD_DESCRIPTIONS[meal.method] : 'Planned challenge dose';

  function reviewCopy(): void {
    if (reviewPortions.isPending) return;
    reviewPortions.mutate({ portions: meal.items, eatenAt: createTimestamp(clock.getNow()) });
  }

  return (
    <>
      <Text variant="caption" color="secondary" align="center">
        {formatDateAndTime(meal.eatenAt, today)} · {origin}
      </Text>
      {meal.photoPath !== null && <MealPhoto uri={photoStore.getUri(meal.photoPath)} />}
      <ListCard>
        {meal.items.map((item) => (
          <LoggedItem key={item.id} item={item} />
        ))}
      </ListCard>
      <QueryView query={dayQuery}>
        {(day) => (
          <BudgetCard
            title="This meal’s share of the day"
            load={calculateLoad(meal.items)}
            limitsG={day.limitsG}
          >
            <MealLabelNote label={labelMeal(meal, day.nearbyMeals)} />
          </BudgetCard>
        )}
      </QueryView>
      {meal.notes !== '' && <TextCard title="Notes" paragraphs={[meal.notes]} />}
      {meal.sourceUrl !== null && (
        <Card gap="xs">
          <Text variant="bodyStrong">Recipe</Text>
          <Text selectable variant="caption" color="secondary" numberOfLines={3}>
            {meal.sourceUrl}
          </Text>
        </Card>
      )}
      <ListCard>
        <ListRow leading={<Tile icon="repeat" />} title="Eat again today" hasChevron onPress={reviewCopy} />
        <ListRow
          leading={<Tile icon="star-outline" />}
          title="Save under a name"
          hasChevron
          onPress={() => router.push({ pathname: '/name-meal', params: { id: meal.id } })}
        />
      </ListCard>
      <ProductCredit foods={meal.items.map(({ food }) => food)} />
    </>
  );
}

export function MealDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { alerts } = useServices();
  const goBack = useGoBack();
  const openMealReview = useOpenMealReview();
  const deleteMeal = useDeleteMeal();
  const mealQuery = useMealQuery(id);
  // The deleted meal stays on screen while the screen closes.
  const meal = mealQuery.data ?? deleteMeal.variables;

  async function confirmDeletion(deletedMeal: Meal): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Delete this meal?',
      message:
        deletedMeal.photoPath === null
          ? 'Its items will be deleted too.'
          : 'Its items and photo will be deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMeal.mutate(deletedMeal, { onSuccess: goBack });
  }

  if (!meal) {
    return (
      <Screen title="Meal">
        <QueryView query={mealQuery}>
          {() => (
            <MissingRecordView
              icon="silverware-fork-knife"
              title="Meal not found"
              message="It may have been deleted."
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={getMealTypeLabel(meal.mealType)}
      footer={
        <Row gap="sm">
          <Button
            fill
            variant="destructive"
            label="Delete"
            isLoading={deleteMeal.isPending}
            onPress={() => confirmDeletion(meal)}
          />
          <Button fill label="Edit" onPress={() => openMealReview(createDraftFromMeal(meal))} />
        </Row>
      }
    >
      <MealContent meal={meal} />
    </Screen>
  );
}
