import { addDays } from 'date-fns/addDays';
import { createLazyDatabase } from '../../db/lazy-database';
import { buildFoodSnapshot } from '../../test/support/factories';
import { openSqlJsConnection } from '../../test/support/sql-js-connection';
import { RequestError } from '../http/request-error';
import { lookUpProductWithCache } from './product-cache';

const SCAN = { barcode: '0031146262571', barcodeType: 'ean13' };
const FOOD = buildFoodSnapshot({ id: 'barcode:0031146262571', name: 'Noodles', source: 'barcode' });
const FIRST_SCAN_DATE = new Date(2027, 0, 8);

async function createServicesAfterScan(elapsedDayCount) {
  const services = {
    database: createLazyDatabase(() => openSqlJsConnection()),
    clock: { getNow: () => FIRST_SCAN_DATE },
    network: { checkIsOnline: async () => true, addChangeListener: jest.fn() },
    productLookup: { lookUpProduct: jest.fn().mockResolvedValue({ status: 'found', food: FOOD }) },
  };
  await lookUpProductWithCache(services, SCAN);
  services.productLookup.lookUpProduct.mockReset();
  services.clock.getNow = () => addDays(FIRST_SCAN_DATE, elapsedDayCount);
  return services;
}

test('answers a recent product without a request', async () => {
  const services = await createServicesAfterScan(6);
  expect(await lookUpProductWithCache(services, SCAN)).toEqual({ status: 'found', food: FOOD });
  expect(services.productLookup.lookUpProduct).not.toHaveBeenCalled();
});

test('shares one entry between the 12-digit and 13-digit forms of a code', async () => {
  const services = await createServicesAfterScan(0);
  expect(await lookUpProductWithCache(services, { barcode: '031146262571' })).toEqual({
    status: 'found',
    food: FOOD,
  });
});

test('refreshes an entry after a week', async () => {
  const services = await createServicesAfterScan(8);
  const result = { status: 'found', food: { ...FOOD, name: 'Garlic noodles' } };
  services.productLookup.lookUpProduct.mockResolvedValue(result);
  expect(await lookUpProductWithCache(services, SCAN)).toEqual(result);
});

test('uses an expired entry offline', async () => {
  const services = await createServicesAfterScan(400);
  services.network.checkIsOnline = async () => false;
  expect(await lookUpProductWithCache(services, SCAN)).toEqual({ status: 'found', food: FOOD });
});

test('uses an expired entry after a timeout', async () => {
  const services = await createServicesAfterScan(8);
  services.productLookup.lookUpProduct.mockRejectedValue(new RequestError('timeout', 'request timed out'));
  expect(await lookUpProductWithCache(services, SCAN)).toEqual({ status: 'found', food: FOOD });
});

test('rejects an uncached code offline without a request', async () => {
  const services = await createServicesAfterScan(0);
  services.network.checkIsOnline = async () => false;
  await expect(lookUpProductWithCache(services, { barcode: '2000000000015' })).rejects.toMatchObject({
    kind: 'network',
  });
  expect(services.productLookup.lookUpProduct).not.toHaveBeenCalled();
});

test('returns the product when the cache cannot be written', async () => {
  const services = await createServicesAfterScan(8);
  services.productLookup.lookUpProduct.mockResolvedValue({ status: 'found', food: FOOD });
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
  expect(await lookUpProductWithCache(services, SCAN)).toEqual({ status: 'found', food: FOOD });
});
