import type { ReactElement } from 'react';
import { FOOD_DATA_SOURCES, type FoodDataSource } from '../../constants/foods/sources';
import { Callout, ListCard, ListRow, Screen, Section } from '../../design-system';
import { BUILTIN_FOODS } from '../../domain/foods/catalog';

const PRODUCT_SOURCES: FoodDataSource[] = [
  {
    name: 'Open Food Facts',
    attribution: 'Ingredients and nutrients of packaged foods, from openfoodfacts.org and its contributors.',
    licence: 'Open Database Licence (ODbL) 1.0',
  },
  {
    name: 'USDA FoodData Central, Branded Foods',
    attribution: 'Used when Open Food Facts lacks a product or its sugars.',
    licence: 'Public domain',
  },
];

function SourceSection({ title, sources }: { title: string; sources: FoodDataSource[] }): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {sources.map(({ name, attribution, licence }) => (
          <ListRow key={name} title={name} subtitle={`${attribution}\nLicence: ${licence}`} />
        ))}
      </ListCard>
    </Section>
  );
}

export function DataSourcesScreen(): ReactElement {
  return (
    <Screen title="Data sources">
      <Callout
        title="Every amount is an estimate"
        message={`Each of the ${BUILTIN_FOODS.length} built-in foods shows where its six amounts came from. Where nothing has been measured, the amount is a model-labelled estimate and says so. No dietitian has reviewed the values, and none come from the Monash app.`}
      />
      <SourceSection title="Built-in foods" sources={FOOD_DATA_SOURCES} />
      <SourceSection title="Barcodes" sources={PRODUCT_SOURCES} />
    </Screen>
  );
}
