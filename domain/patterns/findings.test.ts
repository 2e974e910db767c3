import * as fc from 'fast-check';
import { mersenne } from 'pure-rand/generator/mersenne';
import { simulateDays } from '../../scripts/patterns/simulate-days';
import { DEFAULT_LIMITS_G } from '../budget';
import { addCalendarDays } from '../calendar';
import { mapSubgroups } from '../subgroups';
import { findPatterns } from './findings';

/** Each row is `[fructanG, maxSeverity, overrides]` for one of a series of consecutive days. */
function buildDays(rows) {
  return rows.map(([fructanG, maxSeverity, overrides], index) => ({
    date: addCalendarDays('2026-01-05', index),
    phaseId: 'first',
    loadG: { ...mapSubgroups(() => 0), fructan: fructanG },
    uncountedItemCount: 0,
    maxSeverity,
    ...overrides,
  }));
}

function repeatRows(count, ...rows) {
  return Array.from({ length: count }, () => rows).flat();
}

function findInRows(rows) {
  return findPatterns(buildDays(rows), DEFAULT_LIMITS_G);
}

describe('the comparison', () => {
  test('is the mean above the limit minus the mean within it', () => {
    expect(findInRows([...repeatRows(3, [1, 6], [0, 2]), [0, 4]])).toMatchObject([
      { subgroup: 'fructan', severityDifference: 3.5 },
    ]);
  });

  test('needs three days in each group', () => {
    expect(findInRows([...repeatRows(2, [1, 6]), ...repeatRows(9, [0, 2])])).toEqual([]);
  });

  test('treats a load at the limit as within it, despite floating-point error', () => {
    expect(findInRows(repeatRows(3, [1, 6], [0.1 + 0.2, 2]))[0].unexposed.dates).toHaveLength(3);
  });

  test('counts a day without a logged symptom as 0 and reports it', () => {
    expect(findInRows(repeatRows(3, [1, 6], [0, null]))[0].unexposed).toMatchObject({
      meanSeverity: 0,
      unreportedDayCount: 3,
    });
  });

  test('leaves out a day with uncounted items whose known load is within the limit', () => {
    const [finding] = findInRows([...repeatRows(3, [1, 6], [0, 2]), [0.1, 10, { uncountedItemCount: 1 }]]);
    expect(finding.severityDifference).toBe(4);
  });

  test('keeps a day with uncounted items whose known load is above the limit', () => {
    const [finding] = findInRows([...repeatRows(3, [1, 6], [0, 2]), [1, 10, { uncountedItemCount: 1 }]]);
    expect(finding.severityDifference).toBe(5);
  });

  test('is empty for an empty diary', () => {
    expect(findInRows([])).toEqual([]);
  });
});

describe('evidence', () => {
  test('is significant for a consistent large difference', () => {
    expect(findInRows(repeatRows(15, [1, 7], [0, 2]))[0].evidence).toBe('significant');
  });

  test('can be significant for a lower average', () => {
    expect(findInRows(repeatRows(10, [1, 1], [0, 6], [0, 5]))).toMatchObject([
      { severityDifference: -4.5, evidence: 'significant' },
    ]);
  });

  test('is inconclusive when severity never changes', () => {
    expect(findInRows(repeatRows(15, [1, 3], [0, 3]))[0].evidence).toBe('inconclusive');
  });

  test('is inconclusive when load and severity change only with the phase', () => {
    const rows = [...repeatRows(15, [1, 7], [1, 6]), ...repeatRows(30, [0, 1, { phaseId: 'second' }])];
    expect(findInRows(rows)[0].evidence).toBe('inconclusive');
  });

  test('is inconclusive when the comparison within phases points the other way', () => {
    const phase = { phaseId: 'second' };
    const rows = [
      ...repeatRows(8, [1, 7], [1, 7], [1, 7], [0, 9]),
      ...repeatRows(8, [0, 3, phase], [0, 3, phase], [0, 3, phase], [1, 1, phase]),
    ];
    expect(findInRows(rows)).toMatchObject([{ severityDifference: 1, evidence: 'inconclusive' }]);
  });

  test('is inconclusive when load and severity share only a weekly rhythm', () => {
    const week = [...repeatRows(5, [0, 2]), [1, 6], [1, 7]];
    expect(findInRows(repeatRows(8, ...week))[0].evidence).toBe('inconclusive');
  });

  test('does not depend on the order of the days', () => {
    const days = simulateDays(
      { dayCount: 30, fructanEffect: 2, hasPhaseChange: true, gapShare: 0.1 },
      mersenne(1),
    );
    const expectedFindings = findPatterns(days, DEFAULT_LIMITS_G);
    fc.assert(
      fc.property(fc.shuffledSubarray(days, { minLength: days.length }), (shuffledDays) => {
        expect(findPatterns(shuffledDays, DEFAULT_LIMITS_G)).toEqual(expectedFindings);
      }),
      { numRuns: 20 },
    );
  });
});

describe('in simulated diaries', () => {
  function measureRate(scenario, diaryCount, isCounted) {
    const generator = mersenne(6);
    const diaries = Array.from({ length: diaryCount }, () => simulateDays(scenario, generator));
    const hasFinding = (days) =>
      findPatterns(days, DEFAULT_LIMITS_G).some(
        (finding) => finding.evidence === 'significant' && isCounted(finding),
      );
    return diaries.filter(hasFinding).length / diaryCount;
  }

  test.each([{ dayCount: 30 }, { dayCount: 30, hasPhaseChange: true }])(
    'at most 5% have a false finding: %j',
    (scenario) => {
      expect(measureRate(scenario, 600, () => true)).toBeLessThanOrEqual(0.05);
    },
  );

  test.each([
    { dayCount: 30, diaryCount: 600, minRate: 0.4 },
    { dayCount: 90, diaryCount: 100, minRate: 0.9 },
  ])(
    'a 2-point effect is found in $minRate of $dayCount-day diaries',
    ({ dayCount, diaryCount, minRate }) => {
      const rate = measureRate(
        { dayCount, fructanEffect: 2 },
        diaryCount,
        ({ subgroup }) => subgroup === 'fructan',
      );
      expect(rate).toBeGreaterThanOrEqual(minRate);
    },
  );
});
