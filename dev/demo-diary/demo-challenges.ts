import { CHALLENGE_PRESETS, type ChallengePreset } from '../../constants/challenge-presets';
import type { Queries } from '../../db/database';
import { saveChallengeOutcome, saveChallengePlan, startChallenge } from '../../db/repositories/challenges';
import { startPhase } from '../../db/repositories/phases';
import { saveToleranceNote } from '../../db/repositories/tolerance-notes';
import { parseCalendarDate, type CalendarDate } from '../../domain/calendar';
import {
  challengeFormSchema,
  createChallengePlan,
  createPresetInput,
} from '../../domain/protocol/challenge-form';
import type { Dish } from './menu';

const ELIMINATION_DAY_COUNT = 35;
/** Three doses and a break. */
const DAYS_PER_CHALLENGE = 7;
const OUTCOME_DAY_INDEX = 4;

export interface DemoDose {
  challengeDayId: string;
  dish: Dish;
  hasSymptoms: boolean;
}

/** The demo person reacts to the largest dose of sorbitol, wheat, garlic and onion. */
function isPartlyTolerated({ subgroup, fructanSource }: ChallengePreset): boolean {
  return subgroup === 'sorbitol' || (subgroup === 'fructan' && fructanSource !== 'other');
}

async function writeChallengeDay(
  queries: Queries,
  preset: ChallengePreset,
  dayIndex: number,
  date: CalendarDate,
): Promise<DemoDose | null> {
  const id = `demo-challenge-${preset.foodId}`;
  const createdAt = parseCalendarDate(date).getTime();
  const plan = createChallengePlan(challengeFormSchema.parse(createPresetInput(preset)), { id, createdAt });

  if (dayIndex === 0) {
    await saveChallengePlan(queries, plan);
    await startChallenge(queries, id, date);
  }
  if (dayIndex === OUTCOME_DAY_INDEX) {
    await saveChallengeOutcome(queries, {
      id,
      outcome: isPartlyTolerated(preset) ? 'partial' : 'tolerated',
      notes: '',
    });
  }
  if (dayIndex === OUTCOME_DAY_INDEX && preset.fructanSource === 'garlic') {
    const text = 'Garlic-infused oil is fine. A whole clove is too much.';
    await saveToleranceNote(queries, { id: 'demo-note', subgroup: 'fructan', text, createdAt });
  }

  const day = plan.days[dayIndex];
  if (!day) return null;
  return {
    challengeDayId: day.id,
    dish: { [preset.foodId]: day.plannedDoseG },
    hasSymptoms: day.dayNumber === 3 && isPartlyTolerated(preset),
  };
}

/** Writes the phase changes and challenge steps of the diary's day `dayIndex`, and returns that day's dose. */
export async function writeProtocolDay(
  queries: Queries,
  dayIndex: number,
  date: CalendarDate,
): Promise<DemoDose | null> {
  const reintroductionDayIndex = dayIndex - ELIMINATION_DAY_COUNT;
  const phaseKinds = new Map([
    [0, 'elimination'],
    [ELIMINATION_DAY_COUNT, 'reintroduction'],
    [ELIMINATION_DAY_COUNT + CHALLENGE_PRESETS.length * DAYS_PER_CHALLENGE, 'personalisation'],
  ] as const);
  const kind = phaseKinds.get(dayIndex);
  if (kind) await startPhase(queries, { id: `demo-${kind}`, kind, startedAt: date });

  const preset = CHALLENGE_PRESETS[Math.floor(reintroductionDayIndex / DAYS_PER_CHALLENGE)];
  return preset
    ? writeChallengeDay(queries, preset, reintroductionDayIndex % DAYS_PER_CHALLENGE, date)
    : null;
}
