import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Chip, ChipScroller, Column, Row, TallSheet, Text } from '../../design-system';
import { createFoodSnapshot, type Food, type FoodSnapshot } from '../../domain/foods/food';
import { listPortionPresets } from '../../domain/foods/measures';
import { calculatePortionAmounts, portionFieldSchema } from '../../domain/foods/portion';
import { getPortionThresholds } from '../../domain/foods/rating';
import { formatAmount, formatPortion } from '../../domain/format';
import { createFoodPortion, getMatchedPortionText } from '../../domain/meals/draft';
import { getDefaultPortionG } from '../../domain/meals/history';
import { getSubgroupNoun } from '../../domain/subgroups';
import { useFoodQuery } from '../../hooks/foods/useFoods';
import { useFoodTarget } from '../../hooks/foods/useFoodTarget';
import { useFoodHistoryQuery } from '../../hooks/meals/useQuickLog';
import { PersonalResult } from '../protocol/PersonalResult';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { AmountSources } from './AmountSources';
import { PinButton } from './PinButton';
import { PortionRatingCard } from './PortionRatingCard';
import { PortionStepper } from './PortionStepper';
import { ProductCredit } from './ProductCredit';

interface PortionEditorProps {
  /** The values to rate: the snapshot of an item being edited, or else the current food. */
  snapshot: FoodSnapshot;
  /** Null when the food has been deleted since the item was logged. */
  currentFood: Food | null;
}

function PortionEditor({ snapshot, currentFood }: PortionEditorProps): ReactElement {
  const router = useRouter();
  const { params, replacedItem, submitLabel, isSubmitting, submitItems } = useFoodTarget();
  const { data: history } = useFoodHistoryQuery();
  const [typedText, setTypedText] = useState<string | null>(null);

  const defaultPortionG = getDefaultPortionG(history?.latestMeals ?? [], snapshot);
  const portionText =
    typedText ??
    (replacedItem ? getMatchedPortionText(replacedItem, defaultPortionG) : String(defaultPortionG));
  const { data: portionG } = portionFieldSchema.safeParse(portionText);

  const subgroup = getPortionThresholds(snapshot)?.subgroup;
  const amountG = subgroup && portionG && calculatePortionAmounts(snapshot, portionG)[subgroup];
  const isCurrent =
    currentFood &&
    JSON.stringify(createFoodSnapshot(currentFood)) === JSON.stringify(createFoodSnapshot(snapshot));

  return (
    <TallSheet
      title={`${snapshot.emoji} ${snapshot.name}`}
      headerRight={currentFood && <PinButton food={currentFood} />}
      footer={
        <Row gap="md">
          <Column fill>
            <Text variant="bodyStrong" isCompact>
              {portionG ? formatPortion(portionG) : 'No portion'}
            </Text>
            {subgroup && amountG ? (
              <Text variant="caption" color="secondary" isCompact>
                {formatAmount(amountG)} g {getSubgroupNoun(subgroup)}
              </Text>
            ) : null}
          </Column>
          <Button
            fill
            label={submitLabel}
            isDisabled={portionG === undefined}
            isLoading={isSubmitting}
            onPress={() => portionG && submitItems([createFoodPortion(snapshot, portionG)])}
          />
        </Row>
      }
    >
      <ChipScroller>
        {listPortionPresets(currentFood?.measures ?? []).map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.portionG === portionG}
            onPress={() => setTypedText(String(preset.portionG))}
          />
        ))}
      </ChipScroller>
      <PortionStepper portionText={portionText} onChange={setTypedText} />
      {portionG !== undefined && (
        <>
          <PortionRatingCard
            food={snapshot}
            portionG={portionG}
            onPressSubstitute={({ id }) => router.setParams({ id })}
          />
          {subgroup && <PersonalResult food={snapshot} subgroup={subgroup} />}
          <AmountSources
            food={snapshot}
            portionG={portionG}
            provenance={isCurrent ? currentFood.provenance : undefined}
          />
        </>
      )}
      {replacedItem && (
        <Button
          variant="secondary"
          label="Choose a different food"
          onPress={() => router.replace({ pathname: '/search', params })}
        />
      )}
      <ProductCredit foods={[snapshot]} />
    </TallSheet>
  );
}

/** The amount sheet, which is also the food's page: closing it logs nothing. */
export function FoodSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { replacedItem } = useFoodTarget();
  const foodQuery = useFoodQuery(id);
  const currentFood = foodQuery.data ?? null;
  const snapshot = replacedItem?.food?.id === id ? replacedItem.food : currentFood;

  if (snapshot) return <PortionEditor key={id} snapshot={snapshot} currentFood={currentFood} />;
  return (
    <TallSheet title="Food">
      <QueryView query={foodQuery}>
        {() => (
          <MissingRecordView
            icon="magnify"
            title="Food not found"
            message="It may have been deleted from My foods."
          />
        )}
      </QueryView>
    </TallSheet>
  );
}
