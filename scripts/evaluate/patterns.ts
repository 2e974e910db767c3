import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import { DEFAULT_LIMITS_G } from '../../domain/budget';
import type { Comparison } from '../../domain/patterns/comparison';
import { findContextPatterns } from '../../domain/patterns/context-findings';
import { findPatterns, type PatternDay } from '../../domain/patterns/findings';
import type { Phase } from '../../domain/protocol/phase';
import { drawStandardNormal, simulateDays, type Scenario } from '../patterns/simulate-days';
import { formatShare, type ReportRow } from '../report';

const DIARY_COUNT = 2000;
const DAY_COUNTS = [14, 30, 90];
const SEED = 2027;
const FALSE_FINDING_TARGET = 'at most 5%';
const DETECTION_TARGETS: Record<number, string> = { 30: 'at least 40%', 90: 'at least 90%' };

const NO_EFFECT_SCENARIOS: Record<string, Omit<Scenario, 'dayCount'>> = {
  'one phase': {},
  'phase change': { hasPhaseChange: true },
  'runs of exposure': { exposurePersistence: 0.6 },
  'runs of exposure, correlation 0.7': { exposurePersistence: 0.6, severityAutocorrelation: 0.7 },
  'correlation 0': { severityAutocorrelation: 0 },
  'weekend rhythm': { peakWeekdays: [5, 6] },
  'Friday to Sunday rhythm': { peakWeekdays: [4, 5, 6] },
  'gradual improvement': { hasTrend: true },
  'only bad days logged': { minLoggedSeverity: 6 },
  '30% of days missing': { gapShare: 0.3 },
};

const PHASES: Phase[] = [
  { id: 'first', kind: 'elimination', startedAt: '2026-01-05', endedAt: '2026-01-12' },
  { id: 'second', kind: 'reintroduction', startedAt: '2026-01-12', endedAt: null },
];

type DiaryCheck = (days: PatternDay[], generator: RandomGenerator) => boolean;

function isSignificant({ evidence }: Comparison): boolean {
  return evidence === 'significant';
}

const hasAnyFinding: DiaryCheck = (days) => findPatterns(days, DEFAULT_LIMITS_G).some(isSignificant);

const hasFructanFinding: DiaryCheck = (days) =>
  findPatterns(days, DEFAULT_LIMITS_G).some(
    (finding) => finding.subgroup === 'fructan' && finding.severityDifference > 0 && isSignificant(finding),
  );

/** Adds a change of phase and Health values, none of which affects severity. */
const hasAnyContextFinding: DiaryCheck = (days, generator) => {
  const contextDays = days.map(({ date, maxSeverity }, index) => ({
    date,
    maxSeverity,
    phaseId: index < days.length / 2 ? 'first' : 'second',
    health: {
      date,
      sleepHours: 7.3 + drawStandardNormal(generator),
      hrvMs: 45 + 8 * drawStandardNormal(generator),
      exerciseMin: Math.max(0, 20 + 25 * drawStandardNormal(generator)),
      cyclePhase: index % 28 < 5 ? ('period' as const) : ('betweenPeriods' as const),
    },
  }));
  return findContextPatterns(contextDays, PHASES).some(isSignificant);
};

export async function evaluatePatterns(): Promise<ReportRow[]> {
  const generator = mersenne(SEED);

  function measureRates(
    label: string,
    scenario: Omit<Scenario, 'dayCount'>,
    checkDiary: DiaryCheck,
    getTarget: (dayCount: number) => string | undefined,
  ): ReportRow[] {
    return DAY_COUNTS.map((dayCount) => {
      const results = Array.from({ length: DIARY_COUNT }, () =>
        checkDiary(simulateDays({ ...scenario, dayCount }, generator), generator),
      );
      const result = formatShare(results.filter(Boolean).length, DIARY_COUNT);
      return { metric: `${label}, ${dayCount} days`, result, target: getTarget(dayCount) };
    });
  }

  return [
    ...Object.entries(NO_EFFECT_SCENARIOS).flatMap(([name, scenario]) =>
      measureRates(`False findings, ${name}`, scenario, hasAnyFinding, () => FALSE_FINDING_TARGET),
    ),
    ...measureRates('False findings, phase and Health', {}, hasAnyContextFinding, () => FALSE_FINDING_TARGET),
    ...measureRates(
      '2-point effect found',
      { fructanEffect: 2 },
      hasFructanFinding,
      (dayCount) => DETECTION_TARGETS[dayCount],
    ),
    ...measureRates(
      '2-point effect found, phase change',
      { fructanEffect: 2, hasPhaseChange: true },
      hasFructanFinding,
      () => undefined,
    ),
  ];
}
