import { useRouter } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  Column,
  FieldError,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  Row,
  spacing,
  Touchable,
} from '../../design-system';
import { getMatchQuery } from '../../domain/capture/queue';
import { createFoodSnapshot, type Food } from '../../domain/foods/food';
import { portionFieldSchema } from '../../domain/foods/portion';
import { suggestFoods } from '../../domain/foods/search';
import { getMatchedPortionText, replaceDraftItem, type DraftItem } from '../../domain/meals/draft';
import { parseMealQuery } from '../../domain/parsing/suggestions';
import { useFoodIndexGetter } from '../../hooks/foods/useFoods';
import { useEditDraftItems, type DraftItemTarget } from '../../hooks/meals/useDraftItems';
import { IngredientFlags } from '../food/IngredientFlags';
import { GramsPill } from '../shared/GramsPill';
import { ItemEstimates } from './ItemEstimates';
import { ItemHeading } from './ItemHeading';

interface MatchOptionsProps {
  label: string;
  onMatch: (food: Food) => void;
}

function MatchOptions({ label, onMatch }: MatchOptionsProps): ReactElement | null {
  const index = useFoodIndexGetter()();
  const suggestedFoods = useMemo(() => {
    const query = getMatchQuery(label);
    // Matching "toast with garlic" to one food would drop the other. The search splits such a label instead.
    const hasSeveralFoods = (parseMealQuery(index, query)?.length ?? 0) > 1;
    return query === '' || hasSeveralFoods ? [] : suggestFoods(index, query);
  }, [index, label]);
  if (suggestedFoods.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {suggestedFoods.map((food) => (
        <Chip
          key={food.id}
          emoji={food.emoji}
          label={food.name}
          aria-label={`Match ${label} to ${food.name}`}
          onPress={() => onMatch(food)}
        />
      ))}
    </Row>
  );
}

interface DraftItemRowProps {
  item: DraftItem;
  target: DraftItemTarget;
}

/** Memoized, so that a keystroke in one portion does not render the other rows. */
const DraftItemRow = memo(function DraftItemRow({ item, target }: DraftItemRowProps): ReactElement {
  const router = useRouter();
  const editItems = useEditDraftItems();
  const { id: itemId, label, food, portionText, isUncertain } = item;
  const { data: portionG, error } = portionFieldSchema.safeParse(portionText);

  function openItem(): void {
    if (food) router.push({ pathname: '/food/[id]', params: { target, itemId, id: food.id } });
    else router.push({ pathname: '/search', params: { target, itemId, query: getMatchQuery(label) } });
  }

  function changeItem(changes: Partial<DraftItem>): void {
    editItems(target, (items) => replaceDraftItem(items, { ...item, ...changes }));
  }

  function removeItem(): void {
    editItems(target, (items) => items.filter(({ id }) => id !== itemId));
  }

  function matchItem(match: Food): void {
    changeItem({
      label: match.name,
      food: createFoodSnapshot(match),
      portionText: getMatchedPortionText(item, match.refServingG),
      isUncertain: false,
    });
  }

  return (
    <Column gap="sm" style={styles.item}>
      <Row gap="xs">
        <Touchable
          aria-label={
            food
              ? `Edit ${label}${isUncertain ? ', check this' : ''}`
              : `Match food for ${label}, no estimate`
          }
          onPress={openItem}
          style={styles.heading}
        >
          <ItemHeading isEditable label={label} food={food} portionG={portionG} isUncertain={isUncertain} />
        </Touchable>
        <GramsPill
          label={`Portion of ${label}`}
          value={portionText}
          isInvalid={portionG === undefined}
          onChangeText={(text) => changeItem({ portionText: text, isUncertain: false })}
        />
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            size={18}
            color="secondary"
            label={`Remove ${label}`}
            onPress={removeItem}
          />
        </View>
      </Row>
      <FieldError message={error?.issues[0]?.message} />
      {food && portionG !== undefined && <ItemEstimates food={food} portionG={portionG} />}
      {food ? <IngredientFlags flags={food.flags} /> : <MatchOptions label={label} onMatch={matchItem} />}
    </Column>
  );
});

interface DraftItemListProps {
  items: DraftItem[];
  /** The list that `items` comes from, and that edits go to. */
  target: DraftItemTarget;
}

/** The editable items of a meal, or the ingredients of a custom food. */
export function DraftItemList({ items, target }: DraftItemListProps): ReactElement {
  const router = useRouter();
  return (
    <ListCard>
      {items.map((item) => (
        <DraftItemRow key={item.id} item={item} target={target} />
      ))}
      <ListRow
        leading={<Icon name="plus" color="action" />}
        title={target === 'meal' ? 'Add food' : 'Add an ingredient'}
        titleColor="action"
        onPress={() => router.push({ pathname: '/search', params: { target } })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  heading: { flex: 1 },
  removeButton: { marginLeft: -spacing.xs, marginRight: -spacing.lg },
});
