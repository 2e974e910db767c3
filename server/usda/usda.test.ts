import { FAKE_USDA_KEY, startFakeUsda } from '../../test/support/server/fake-usda';
import { sendJson, startBackend, startLoopbackServer } from '../../test/support/server/loopback';

const BARCODE = '012345678905';
const YOGHURT = {
  description: 'PLAIN YOGHURT',
  gtinUpc: BARCODE,
  publishedDate: '2024-05-01',
  brandOwner: 'Example Dairy',
  ingredients: 'MILK, INULIN.',
  servingSize: 150,
  servingSizeUnit: 'GRM',
  foodNutrients: [
    { nutrientId: 2000, unitName: 'G', value: 4.5 },
    { nutrientId: 1013, unitName: 'G', value: 0 },
    { nutrientId: 1403, unitName: 'MG', value: 900 },
  ],
};

async function startLookup(usda, overrides) {
  const { usdaLookup } = await startBackend({ USDA_URL: usda.url, USDA_API_KEY: FAKE_USDA_KEY }, overrides);
  return usdaLookup;
}

async function findProduct(foods, barcode = BARCODE) {
  const usdaLookup = await startLookup(await startFakeUsda(foods));
  return usdaLookup.findProduct(barcode);
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a food becomes a product', async () => {
  expect(await findProduct([YOGHURT])).toMatchObject({
    name: 'PLAIN YOGHURT',
    brand: 'Example Dairy',
    ingredientsText: 'MILK, INULIN.',
    servingSize: { quantity: 150, unit: 'g' },
    nutrientsG: { sugars: 4.5 },
  });
});

test('a missing nutrient is null and a stated zero is zero', async () => {
  expect((await findProduct([YOGHURT])).nutrientsG).toMatchObject({ fructose: null, lactose: 0 });
});

test('a nutrient in another unit is null', async () => {
  expect((await findProduct([YOGHURT])).nutrientsG.inulin).toBeNull();
});

test.each(['12345678905', '0012345678905', '00012345678905', '01234567890'])(
  'a barcode stored as %s is found',
  async (gtinUpc) => {
    expect(await findProduct([{ ...YOGHURT, gtinUpc }])).not.toBeNull();
  },
);

test('a barcode scanned as EAN-13 finds the stored UPC-A', async () => {
  expect(await findProduct([YOGHURT], `0${BARCODE}`)).not.toBeNull();
});

test('digits that are the complete barcode of another product do not match', async () => {
  // 12345678905 is both 123456789050 without its check digit and 012345678905 without its leading zero.
  expect(await findProduct([{ ...YOGHURT, gtinUpc: '12345678905' }], '123456789050')).toBeNull();
});

test('a food that has the digits only in its name is not the product', async () => {
  expect(
    await findProduct([{ ...YOGHURT, gtinUpc: '036000291452', description: `PACK ${BARCODE}` }]),
  ).toBeNull();
});

test('the newest record of a barcode is chosen', async () => {
  const newerFood = { ...YOGHURT, publishedDate: '2026-01-15', ingredients: 'MILK, HONEY.' };
  expect((await findProduct([YOGHURT, newerFood])).ingredientsText).toBe('MILK, HONEY.');
});

test("USDA's rate limit is a server failure", async () => {
  const usda = await startLoopbackServer((_, response) => sendJson(response, 429, { error: {} }));
  const usdaLookup = await startLookup(usda);
  await expect(usdaLookup.findProduct(BARCODE)).rejects.toMatchObject({
    kind: 'server',
    code: 'upstream_failed',
  });
});

test('a failure is logged without the barcode or the key', async () => {
  const usda = await startLoopbackServer((_, response) => sendJson(response, 400, { error: BARCODE }));
  const usdaLookup = await startLookup(usda);
  await usdaLookup.findProduct(BARCODE).catch(() => {});
  expect(console.error.mock.calls).toEqual([['/usda/product: USDA request failed with status 400']]);
});

test('a USDA that does not answer times out', async () => {
  const usdaLookup = await startLookup(await startLoopbackServer(() => {}), { timeoutsMs: { usda: 50 } });
  await expect(usdaLookup.findProduct(BARCODE)).rejects.toMatchObject({ code: 'upstream_timeout' });
});

test('without a key, a lookup fails as not configured', async () => {
  const { usdaLookup } = await startBackend();
  await expect(usdaLookup.findProduct(BARCODE)).rejects.toMatchObject({ kind: 'notConfigured' });
});

test('without a key, query syntax is still rejected as input', async () => {
  const { usdaLookup } = await startBackend();
  await expect(usdaLookup.findProduct('12345678 OR *')).rejects.toMatchObject({ code: 'invalid_barcode' });
});
