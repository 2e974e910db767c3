import { deriveCyclePhases, listFlowDays } from './cycle';

test('a flow interval that ends at midnight excludes the following day', () => {
  const interval = { startMs: new Date(2026, 2, 9).getTime(), endMs: new Date(2026, 2, 11).getTime() };
  expect(listFlowDays([interval]).map(({ date }) => date)).toEqual(['2026-03-09', '2026-03-10']);
});

test('one unrecorded day inside a period is a period day', () => {
  expect(deriveCyclePhases(['2026-03-03', '2026-03-01'], '2026-03-04')).toEqual([
    { date: '2026-03-01', cyclePhase: 'period' },
    { date: '2026-03-02', cyclePhase: 'period' },
    { date: '2026-03-03', cyclePhase: 'period' },
    { date: '2026-03-04', cyclePhase: 'betweenPeriods' },
  ]);
});

test('the phase is unknown more than 35 days after the last flow', () => {
  expect(deriveCyclePhases(['2026-03-01'], '2026-06-01').at(-1).date).toBe('2026-04-05');
});
