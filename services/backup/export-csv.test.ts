import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { saveMeal } from '../../db/repositories/meals';
import { saveSymptom } from '../../db/repositories/symptoms';
import { formatCsvRows } from '../../domain/backup/csv';
import { buildFoodSnapshot, buildItem, buildMeal, buildSymptom } from '../../test/support/factories';
import {
  createSampleServices,
  createStorageServices,
  ignoreProgress,
} from '../../test/support/storage-services';
import { exportCsv } from './export-csv';

const NOON = new Date(2026, 10, 3, 12);
const ALL_DATES = { startDate: '2000-01-01', endDate: '2100-01-01' };
const BREAD = buildFoodSnapshot({ name: 'Bread', amountsG: { fructan: 0.5 } });

async function exportTexts(services, options = {}) {
  const directory = await services.filePicker.pickOutputDirectory();
  await exportCsv(
    services,
    directory,
    { range: ALL_DATES, decimalSeparator: '.', ...options },
    ignoreProgress,
  );
  const [meals, symptoms, days] = services.fakeFileSystem.userFiles
    .slice(-3)
    .map(({ bytes }) => Buffer.from(bytes).toString());
  return { meals, symptoms, days };
}

async function exportRows({ meals = [], symptoms = [] }, options?) {
  const services = await createStorageServices();
  await services.database.runTransaction(async (queries) => {
    for (const meal of meals) await saveMeal(queries, meal);
    for (const symptom of symptoms) await saveSymptom(queries, symptom);
  });
  const texts = Object.entries(await exportTexts(services, options));
  return Object.fromEntries(
    texts.map(([name, text]) => [name, parse(text, { header: true, skipEmptyLines: true }).data]),
  );
}

test('the meals file has a byte order mark, CRLF line ends and one row per item at its logged time', async () => {
  expect((await exportTexts(await createSampleServices())).meals).toBe(
    '\uFEFFDate,Time,Phase,Meal,Food,Portion (g),Excess fructose (g),Lactose (g),Fructans (g),GOS (g),Sorbitol (g),Mannitol (g),On the label,Notes\r\n' +
      '2026-06-15,13:45,Reintroduction,Lunch,milk,125,0,2.5,0,0,0,0,,\r\n' +
      '2026-06-16,12:00,Reintroduction,Lunch,Rice,180.5,0,0,0,0,0,0,,"Jalapeño on the side 🌶️\n""Hot"""\r\n' +
      '2026-06-16,12:00,Reintroduction,Lunch,Unknown food,40,,,,,,,,"Jalapeño on the side 🌶️\n""Hot"""\r\n',
  );
});

test('the symptoms file has one row per symptom', async () => {
  expect((await exportTexts(await createSampleServices())).symptoms).toBe(
    '\uFEFFDate,Time,Phase,Symptom,Severity (0-10),Stool form (1-7),Notes\r\n' +
      '2026-06-15,11:00,Reintroduction,Bloating,5,6,After the train\r\n',
  );
});

test('a daily total sums the known amounts and says how many items it left out', async () => {
  const meals = [
    buildMeal(NOON, [buildItem(BREAD, 50), buildItem(null)]),
    buildMeal(NOON, [buildItem(BREAD, 20)]),
  ];
  const { days } = await exportRows({ meals, symptoms: [buildSymptom(NOON, 2), buildSymptom(NOON, 6)] });
  expect(days).toMatchObject([
    { Meals: '2', 'Fructans (g)': '0.35', 'Items not counted': '1', 'Worst severity (0-10)': '6' },
  ]);
});

test('a daily total is empty, not 0, when an unknown amount may be all there is', async () => {
  const { days } = await exportRows({ meals: [buildMeal(NOON, [buildItem(BREAD), buildItem(null)])] });
  expect(days[0]['Lactose (g)']).toBe('');
});

test('a day without meals has empty totals', async () => {
  const { days } = await exportRows({ symptoms: [buildSymptom(NOON, 2)] });
  expect(days).toMatchObject([{ Meals: '0', 'Fructans (g)': '' }]);
});

test('a day without symptoms has an empty severity', async () => {
  const { days } = await exportRows({ meals: [buildMeal(NOON, [buildItem(BREAD)])] });
  expect(days[0]['Worst severity (0-10)']).toBe('');
});

test('meals exactly a year apart are both exported', async () => {
  const meals = [new Date(2025, 10, 3, 12), NOON].map((date) => buildMeal(date, [buildItem(BREAD)]));
  expect((await exportRows({ meals })).days.map((row) => row.Date)).toEqual(['2025-11-03', '2026-11-03']);
});

test('every day in the range is exported once, across pages', async () => {
  const symptoms = Array.from({ length: 100 }, (_, index) => buildSymptom(new Date(2026, 0, index + 1), 1));
  const { days } = await exportRows(
    { symptoms },
    { range: { startDate: '2026-01-11', endDate: '2026-03-31' } },
  );
  expect([days.length, days[0].Date, days.at(-1).Date]).toEqual([80, '2026-01-11', '2026-03-31']);
});

test('a decimal comma comes with semicolons between cells', () => {
  expect(formatCsvRows([['v1.5', 1.5, null, 2]], ',')).toBe('v1.5;1,5;;2\r\n');
});

test.each(['=1+1', '+44', '-ish', '@home', ' =1+1', '=A1\nsecond line', '\t=1'])('%j stays text', (notes) => {
  expect(parse(formatCsvRows([[notes]], '.'), { delimiter: ',' }).data[0]).toEqual([`'${notes}`]);
});

test('any text is read back unchanged, apart from the apostrophe before a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aé ,;"\n\r\t=+-@') });
  fc.assert(
    fc.property(text, fc.constantFrom('.', ','), (notes, separator) => {
      const options = { delimiter: separator === '.' ? ',' : ';', newline: '\r\n' };
      const [, cell] = parse(formatCsvRows([['first', notes]], separator), options).data[0];
      expect(cell.replace(/^'/, '')).toBe(notes);
      expect(cell.trimStart()).not.toMatch(/^[=+\-@]/);
    }),
  );
});

test('a full destination leaves none of the three files', async () => {
  const services = await createSampleServices();
  const filesBefore = [...services.fakeFileSystem.userFiles];
  services.controls.setState({ storageMode: 'full' });
  await expect(exportTexts(services)).rejects.toThrow('ENOSPC');
  expect(services.fakeFileSystem.userFiles).toEqual(filesBefore);
});
