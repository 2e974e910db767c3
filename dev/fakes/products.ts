import type { UsdaLookup } from '../../services/backend/backend';
import { getBuiltinFoodIndex } from '../../services/capture/builtin-food-index';
import type { FetchFunction } from '../../services/http/request-json';
import { createProductLookup } from '../../services/products/create-product-lookup';
import type { ProductLookup } from '../../services/products/product-lookup';
import type { FakeControls } from './controls';
import { applyNetworkConditions, createJsonResponse } from './network-conditions';

function createRecord(
  name: string,
  servingG: number,
  shares: [string, number][],
  nutriments: object,
): object {
  return {
    product_name: name,
    lang: 'en',
    ingredients_text: shares.map(([text]) => text).join(', '),
    ingredients: shares.map(([text, percent]) => ({
      id: `en:${text.replaceAll(' ', '-')}`,
      text,
      percent_estimate: percent,
    })),
    serving_quantity: servingG,
    serving_quantity_unit: 'g',
    nutriments,
  };
}

/** Invented Open Food Facts records. The codes are in the range reserved for use inside one shop. */
export const SAMPLE_PRODUCTS = [
  {
    label: 'Pasta sauce',
    barcode: '2000000000015',
    record: createRecord(
      'Tomato and basil sauce',
      125,
      [
        ['tomato', 86],
        ['onion', 8],
        ['olive oil', 3],
        ['garlic', 1.5],
        ['basil', 1],
        ['salt', 0.5],
      ],
      { sugars_100g: 5.1, carbohydrates_100g: 6.4 },
    ),
  },
  {
    label: 'Yoghurt',
    barcode: '2000000000022',
    record: createRecord('Natural yoghurt', 150, [['whole milk', 100]], {
      sugars_100g: 4.7,
      lactose_100g: 4.7,
    }),
  },
  {
    label: 'Mints',
    barcode: '2000000000039',
    record: createRecord(
      'Sugar-free mints',
      5,
      [
        ['sorbitol', 70],
        ['maltitol', 28],
        ['peppermint oil', 2],
      ],
      { sugars_100g: 0, polyols_100g: 96 },
    ),
  },
  { label: 'Name only', barcode: '2000000000046', record: { product_name: 'Oat crackers' } },
  { label: 'Unknown', barcode: '2000000000053', record: null },
];

const fetchFromFakeProvider: FetchFunction = async (url) => {
  const sample = SAMPLE_PRODUCTS.find(({ barcode }) => url.includes(barcode));
  return sample?.record
    ? createJsonResponse(200, { code: sample.barcode, status: 1, product: sample.record })
    : createJsonResponse(404, { status: 0, status_verbose: 'product not found' });
};

/** The real lookup and estimator over invented records. */
export function createFakeProductLookup(controls: FakeControls, usdaLookup: UsdaLookup): ProductLookup {
  return createProductLookup({
    fetch: applyNetworkConditions(controls, fetchFromFakeProvider),
    usdaLookup,
    getFoodIndex: getBuiltinFoodIndex,
    userAgent: 'Sixleaf/development',
  });
}
