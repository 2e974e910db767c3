import { limitToPeriod } from './export-period';

const ENTRY_RANGE = { startDate: '2026-01-01', endDate: '2026-03-30' };

test('30 days include today', () => {
  expect(limitToPeriod(ENTRY_RANGE, 30, '2026-03-30')).toEqual({
    startDate: '2026-03-01',
    endDate: '2026-03-30',
  });
});

test('a period longer than the diary starts at its first entry', () => {
  expect(limitToPeriod(ENTRY_RANGE, 90, '2026-03-30')).toEqual(ENTRY_RANGE);
});

test('a period after the last entry is empty', () => {
  expect(limitToPeriod(ENTRY_RANGE, 30, '2026-04-29')).toBeNull();
});
