import { addCalendarDays, type DateRange } from '../domain/calendar';
import type { HealthDay } from '../domain/health/health-day';
import { createPatternReport, type PatternReport } from '../domain/patterns/report';
import type { Queries } from './database';
import { listMeals } from './repositories/meals';
import { listPhases } from './repositories/phases';
import { getLimits } from './repositories/settings';
import { listSymptoms } from './repositories/symptoms';

export async function getPatternReport(
  queries: Queries,
  range: DateRange,
  healthDays: readonly HealthDay[],
  now: Date,
): Promise<PatternReport> {
  // After travel, a symptom that follows a meal can be dated on either side of the range.
  const symptomRange = {
    startDate: addCalendarDays(range.startDate, -1),
    endDate: addCalendarDays(range.endDate, 2),
  };
  const meals = await listMeals(queries, range);
  const symptoms = await listSymptoms(queries, symptomRange);
  const phases = await listPhases(queries);
  return createPatternReport({ range, meals, symptoms, phases, healthDays }, await getLimits(queries), now);
}
