import { addCalendarDays } from '../calendar';
import { findContextPatterns } from './context-findings';

const PHASES = [
  { id: 'first', kind: 'elimination', startedAt: '2026-01-05', endedAt: '2026-02-04' },
  { id: 'second', kind: 'reintroduction', startedAt: '2026-02-04', endedAt: null },
];

function findInDays(dayCount, buildDay) {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: addCalendarDays('2026-01-05', index),
    phaseId: 'first',
    maxSeverity: 2,
    health: null,
    ...buildDay(index),
  }));
  return findContextPatterns(days, PHASES);
}

test('one phase without Health data has no findings', () => {
  expect(findInDays(30, () => ({}))).toEqual([]);
});

test('a phase is compared with the one before it', () => {
  const findings = findInDays(60, (index) =>
    index < 30 ? { maxSeverity: 6 + (index % 2) } : { phaseId: 'second', maxSeverity: 1 + (index % 2) },
  );
  expect(findings).toMatchObject([
    {
      phaseKind: 'reintroduction',
      previousPhaseKind: 'elimination',
      severityDifference: -5,
      evidence: 'significant',
    },
  ]);
});

test('short sleep that goes with higher severity stands out', () => {
  const findings = findInDays(30, (index) =>
    index % 3 === 0 ? { maxSeverity: 6, health: { sleepHours: 5.5 } } : { health: { sleepHours: 8 } },
  );
  expect(findings).toMatchObject([{ healthType: 'sleep', severityDifference: 4, evidence: 'significant' }]);
});

test('a night without data is not short sleep', () => {
  expect(findInDays(30, (index) => ({ health: { sleepHours: index % 2 ? 8 : null } }))).toEqual([]);
});

test('low HRV is the lowest quarter of the days', () => {
  const [finding] = findInDays(20, (index) => ({ health: { hrvMs: 30 + index } }));
  expect(finding.exposed.dates).toHaveLength(5);
});

test('days without exercise count as rest days only between the first and last record', () => {
  const [finding] = findInDays(30, (index) => ({
    health: { exerciseMin: [10, 12, 16].includes(index) ? 45 : null },
  }));
  expect(finding.unexposed.dates).toHaveLength(4);
});

test('period days are compared with the days between periods', () => {
  const [finding] = findInDays(30, (index) => ({
    health: { cyclePhase: [null, 'period', 'betweenPeriods'][Math.floor(index / 5)] ?? null },
  }));
  expect([finding.exposed.dates.length, finding.unexposed.dates.length]).toEqual([5, 5]);
});
