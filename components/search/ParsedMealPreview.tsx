import type { ReactElement } from 'react';
import { Badge, ListCard, ListRow, Section } from '../../design-system';
import { ratePortion } from '../../domain/foods/rating';
import { capitalizeFirstLetter, formatPortion } from '../../domain/format';
import type { DraftItemInput } from '../../domain/meals/draft';
import { FoodTile } from '../food/FoodTile';
import { RatingBadge } from '../shared/RatingBadge';

/** What the search box understood when it holds a whole meal. */
export function ParsedMealPreview({ items }: { items: DraftItemInput[] }): ReactElement {
  return (
    <Section title="In what you typed" footnote="You can change every item before you save.">
      <ListCard>
        {items.map(({ label, portionG, food }, index) => (
          <ListRow
            key={index}
            leading={<FoodTile food={food} />}
            title={capitalizeFirstLetter(label)}
            subtitle={formatPortion(portionG)}
            trailing={
              food ? (
                <RatingBadge rating={ratePortion(food, portionG).rating} />
              ) : (
                <Badge label="No estimate" />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
