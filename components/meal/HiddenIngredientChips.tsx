import type { ReactElement } from 'react';
import { Chip, Row, Section } from '../../design-system';
import { findBuiltinFood } from '../../domain/foods/catalog';
import { createDraftItem, createFoodPortion, type DraftItem } from '../../domain/meals/draft';
import { useEditDraftItems } from '../../hooks/meals/useDraftItems';
import { useServices } from '../../providers/services';

/** About a quarter of an onion and one clove: a person's share of a typical sauce. */
const HIDDEN_INGREDIENTS = [
  { foodId: 'onion', label: 'Add onion', portionG: 30 },
  { foodId: 'garlic', label: 'Add garlic', portionG: 3 },
];

/** Offers onion and garlic, which a photo cannot show and a description often leaves out. */
export function HiddenIngredientChips({ items }: { items: DraftItem[] }): ReactElement | null {
  const { generateId } = useServices();
  const editItems = useEditDraftItems();
  const options = HIDDEN_INGREDIENTS.flatMap(({ foodId, ...option }) => {
    const food = findBuiltinFood(foodId);
    return food && !items.some((item) => item.food?.id === foodId) ? { ...option, food } : [];
  });
  if (options.length === 0) return null;

  return (
    <Section title="Was it cooked with onion or garlic?">
      <Row gap="sm" wrap>
        {options.map(({ food, label, portionG }) => (
          <Chip
            key={food.id}
            emoji={food.emoji}
            label={label}
            onPress={() =>
              editItems('meal', () => [
                ...items,
                createDraftItem(generateId(), createFoodPortion(food, portionG)),
              ])
            }
          />
        ))}
      </Row>
    </Section>
  );
}
