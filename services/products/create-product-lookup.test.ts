import { TEST_FOOD_INDEX } from '../../test/support/product-fixtures';
import { isConnectionFailure, RequestError } from '../http/request-error';
import { createProductLookup } from './create-product-lookup';

const SCAN = { barcode: '042563008123', barcodeType: 'ean13' };
const NOT_FOUND = {
  status: 404,
  body: { code: '0042563008123', status: 0, status_verbose: 'product not found' },
};
const USDA_PRODUCT = {
  name: 'TOMATO SAUCE',
  brand: 'Acme',
  ingredientsText: 'TOMATOES, ONIONS.',
  servingSize: { quantity: 60, unit: 'g' },
  nutrientsG: { carbohydrate: 8, sugars: 5, glucose: null, fructose: null, lactose: null },
};

const createFoundResponse = (product) => ({
  status: 200,
  body: { code: '0042563008123', status: 1, product: { lang: 'en', ...product } },
});
const RICE_CAKES = createFoundResponse({ product_name: 'Rice cakes', ingredients_text: 'Rice, salt' });

function createLookup(responses, findProduct = jest.fn(async () => null)) {
  const pendingResponses = [...responses];
  const fetch = jest.fn(async () => {
    const { status, body } = pendingResponses.shift();
    return new Response(typeof body === 'string' ? body : JSON.stringify(body), { status });
  });
  const lookup = createProductLookup({
    fetch,
    usdaLookup: { findProduct },
    getFoodIndex: () => TEST_FOOD_INDEX,
    userAgent: 'Sixleaf/1.0 (test@example.com)',
  });
  return { lookup, fetch, findProduct };
}

describe('Open Food Facts', () => {
  test('opens a product whose response has the padded code', async () => {
    const { lookup } = createLookup([RICE_CAKES]);
    expect(await lookup.lookUpProduct(SCAN)).toMatchObject({
      status: 'found',
      food: { id: 'barcode:0042563008123', name: 'Rice cakes', source: 'barcode', rating: 'low' },
    });
  });

  test('identifies the app and requests the ingredients', async () => {
    const { lookup, fetch } = createLookup([RICE_CAKES]);
    await lookup.lookUpProduct(SCAN);
    const [url, { headers }] = fetch.mock.calls[0];
    expect(url).toMatch(
      /^https:\/\/world.openfoodfacts.org\/api\/v2\/product\/0042563008123.json\?fields=.*ingredients_text/,
    );
    expect(headers['User-Agent']).toBe('Sixleaf/1.0 (test@example.com)');
  });

  test('finds a UPC-E product that is stored under its short code', async () => {
    const { lookup, fetch } = createLookup([NOT_FOUND, RICE_CAKES]);
    const { food } = await lookup.lookUpProduct({ barcode: '04252614', barcodeType: 'upc_e' });
    expect(fetch.mock.calls.map(([url]) => /\d{8,}/.exec(url)[0])).toEqual(['0042100005264', '04252614']);
    expect(food.id).toBe('barcode:0042100005264');
  });

  test.each([
    ['a 404', NOT_FOUND],
    ['status 0', { status: 200, body: { status: 0, status_verbose: 'no code or invalid code' } }],
    ['an empty body', { status: 200, body: '' }],
    ['an empty product', createFoundResponse({})],
  ])('reports %s as not found', async (_description, response) => {
    const { lookup } = createLookup([response]);
    expect(await lookup.lookUpProduct(SCAN)).toEqual({ status: 'notFound', name: null });
  });

  test('returns the name of a product without ingredients or nutrients', async () => {
    const { lookup } = createLookup([createFoundResponse({ product_name: 'Rice cakes', nutriments: {} })]);
    expect(await lookup.lookUpProduct(SCAN)).toEqual({ status: 'notFound', name: 'Rice cakes' });
  });

  test('opens a product whose only nutrient is empty', async () => {
    const { lookup } = createLookup([createFoundResponse({ nutriments: { lactose_100g: '' } })]);
    expect(await lookup.lookUpProduct(SCAN)).toMatchObject({ status: 'found', food: { rating: 'unknown' } });
  });

  test('sends no request for text that is not a product code', async () => {
    const { lookup, fetch } = createLookup([]);
    expect(await lookup.lookUpProduct({ barcode: 'https://example.com' })).toEqual({
      status: 'notFound',
      name: null,
    });
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([200, 403, 429, 500, 503])(
    'rejects an HTML page with status %i as a connection failure',
    async (status) => {
      const { lookup } = createLookup([{ status, body: '<html>Unavailable</html>' }]);
      expect(isConnectionFailure(await lookup.lookUpProduct(SCAN).catch((error) => error))).toBe(true);
    },
  );

  test('times out after 8 seconds', async () => {
    jest.useFakeTimers();
    const { lookup, fetch } = createLookup([]);
    fetch.mockImplementation(
      (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const outcome = lookup.lookUpProduct(SCAN).catch((error) => error);
    await jest.advanceTimersByTimeAsync(8000);
    jest.useRealTimers();
    expect(await outcome).toMatchObject({ kind: 'timeout' });
  });
});

describe('USDA', () => {
  test('is not asked when fructose and lactose are known', async () => {
    const { lookup, findProduct } = createLookup([RICE_CAKES]);
    await lookup.lookUpProduct(SCAN);
    expect(findProduct).not.toHaveBeenCalled();
  });

  test('supplies a product that Open Food Facts lacks', async () => {
    const { lookup } = createLookup([NOT_FOUND], async () => USDA_PRODUCT);
    expect((await lookup.lookUpProduct(SCAN)).food).toMatchObject({
      name: 'Tomato sauce (Acme)',
      source: 'usda',
      refServingG: 60,
      flags: [{ subgroup: 'fructan', ingredient: 'ONIONS' }],
    });
  });

  test('fills only the amounts that Open Food Facts lacks', async () => {
    const response = createFoundResponse({ product_name: 'Sauce', nutriments: { lactose_100g: 1 } });
    const { lookup } = createLookup([response], async () => USDA_PRODUCT);
    expect((await lookup.lookUpProduct(SCAN)).food).toMatchObject({
      name: 'Sauce',
      source: 'barcode',
      amountsG: { lactose: 0.6, fructose: 0 },
      provenance: { fructose: { source: 'From the ingredients in USDA FoodData Central' } },
    });
  });

  test('does not clear an ingredient that only Open Food Facts lists', async () => {
    const response = createFoundResponse({ ingredients_text: 'Tomatoes, honey' });
    const { lookup } = createLookup([response], async () => USDA_PRODUCT);
    expect((await lookup.lookUpProduct(SCAN)).food.amountsG.fructose).toBeNull();
  });

  test.each(['notConfigured', 'timeout', 'server'])(
    'leaves the product not found after a %s failure',
    async (kind) => {
      const { lookup } = createLookup([NOT_FOUND], () => Promise.reject(new RequestError(kind, 'failed')));
      expect(await lookup.lookUpProduct(SCAN)).toEqual({ status: 'notFound', name: null });
    },
  );

  test('keeps the Open Food Facts product after a failure', async () => {
    const response = createFoundResponse({ nutriments: { sugars_100g: 56.3 } });
    const { lookup } = createLookup([response], () => Promise.reject(new RequestError('network', 'failed')));
    expect((await lookup.lookUpProduct(SCAN)).status).toBe('found');
  });

  test('passes on a cancellation', async () => {
    const { lookup } = createLookup([NOT_FOUND], () =>
      Promise.reject(new RequestError('cancelled', 'aborted')),
    );
    await expect(lookup.lookUpProduct(SCAN)).rejects.toMatchObject({ kind: 'cancelled' });
  });
});
