import { addCalendarDays, formatRelativeDate, formatShortDate, type CalendarDate } from '../calendar';
import { formatAmount, formatList, preventLineBreaks } from '../format';
import { getSubgroupNoun } from '../subgroups';
import { formatTime, getCalendarDate } from '../timestamp';
import { MAX_ELIMINATION_WEEKS, MIN_ELIMINATION_WEEKS } from './elimination';
import { formatDose, getTargetLabel, toSentenceNoun } from './labels';
import { getActiveChallengeStep, type NextStep } from './next-step';
import { PHASE_LABELS, type Phase } from './phase';
import { getResultTime, type ChallengeProgress, type DayProgress, type Dose } from './progress';

const MAX_NAMED_FOOD_COUNT = 3;

/** Formats a date from today on as "today", "tomorrow" or "on 16 Nov". */
export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const isNear = date <= addCalendarDays(today, 1);
  return isNear
    ? formatRelativeDate(date, today).toLowerCase()
    : `on ${preventLineBreaks(formatShortDate(date, today))}`;
}

/** Formats as "tomorrow at 8:05". */
export function formatResultTime(dose: Dose, today: CalendarDate): string {
  const resultTime = getResultTime(dose);
  return `${formatUpcomingDate(getCalendarDate(resultTime), today)} at ${formatTime(resultTime)}`;
}

/** Formats as "250 g milk (about 11.8 g lactose)". */
export function formatDoseWithAmount(
  { eatenG, amountG }: Dose,
  { testFood, subgroup }: ChallengeProgress,
): string {
  const amountText = amountG ? ` (about ${formatAmount(amountG)}\u00a0g ${getSubgroupNoun(subgroup)})` : '';
  return formatDose(eatenG, testFood) + amountText;
}

/** The heading of the next step, which the Protocol tab and Today's banner share. */
export function describeStep(step: NextStep, today: CalendarDate): string {
  switch (step.kind) {
    case 'continueElimination':
      return `Week ${step.weekNumber} of ${MIN_ELIMINATION_WEEKS}–${MAX_ELIMINATION_WEEKS}`;
    case 'reviewElimination':
      return `Week ${step.weekNumber}: time to review`;
    case 'startChallenge':
      return step.resumeDate
        ? `Take a break, then test ${toSentenceNoun(getTargetLabel(step.target))} ${formatUpcomingDate(step.resumeDate, today)}`
        : `Test ${toSentenceNoun(getTargetLabel(step.target))}`;
    case 'logDose': {
      const { challenge, day, dueDate } = step;
      const dateText = dueDate > today ? ` ${formatUpcomingDate(dueDate, today)}` : '';
      return `${getTargetLabel(challenge)}, day ${day.dayNumber}${dateText}: ${formatDose(day.plannedDoseG, challenge.testFood)}`;
    }
    case 'considerStopping':
      return `${getTargetLabel(step.challenge)}: consider stopping`;
    case 'awaitResult':
      return `${getTargetLabel(step.challenge)}: wait for the last result`;
    case 'recordOutcome':
      return `${getTargetLabel(step.challenge)}: record the outcome`;
    case 'startPersonalisation':
      return 'Move on to Personalisation';
    case 'keepNotes':
      return 'Note what you can eat';
  }
}

/** Returns when a day was eaten and its worst symptom, or when it is due. */
export function describeDay(challenge: ChallengeProgress, day: DayProgress, today: CalendarDate): string {
  if (day.dose) {
    const dateText = formatRelativeDate(getCalendarDate(day.dose.eatenAt), today);
    const { maxSeverity } = day.dose;
    if (maxSeverity === null) return dateText;
    return `${dateText} · worst${day.result === 'pending' ? ' so far' : ''}\u00a0${maxSeverity}`;
  }
  if (day.result === 'stopped') return 'Not logged';
  const step = challenge.status === 'active' ? getActiveChallengeStep(challenge, today) : null;
  if (step?.kind !== 'logDose') return `Day ${day.dayNumber}`;
  return formatRelativeDate(addCalendarDays(step.dueDate, day.dayNumber - step.day.dayNumber), today);
}

function formatFoodNames(labels: readonly string[]): string {
  // A catalogue name such as "Onion, raw" would read as two foods.
  const names = [...new Set(labels.map((label) => toSentenceNoun(label.split(',')[0] ?? label)))];
  const omittedCount = names.length - MAX_NAMED_FOOD_COUNT;
  return formatList(
    omittedCount > 0 ? [...names.slice(0, MAX_NAMED_FOOD_COUNT), `${omittedCount} more`] : names,
  );
}

/** Returns a sentence about what makes the day's result hard to read, or null if nothing does. */
export function describeConfounders(
  { days }: ChallengeProgress,
  { dose, dayNumber, result }: DayProgress,
): string | null {
  if (!dose) return null;
  if (dose.eatenG === 0) return 'This meal no longer has the test food, so it does not count as a dose.';

  const isOutOfOrder = days.some(
    (other) => other.dayNumber < dayNumber && other.dose && other.dose.eatenAt.epochMs > dose.eatenAt.epochMs,
  );
  const resultTimeMs = getResultTime(dose).epochMs;
  const hasLaterDoseInWindow = days.some(
    (other) =>
      other.dose &&
      other.dose.eatenAt.epochMs > dose.eatenAt.epochMs &&
      other.dose.eatenAt.epochMs < resultTimeMs,
  );
  const reasons = [
    dose.hasPriorSymptoms && 'you had symptoms in the 24 hours before',
    dose.otherHighFoods.length > 0 &&
      `that day had other high foods (${formatFoodNames(dose.otherHighFoods)})`,
    result === 'symptoms' && hasLaterDoseInWindow && 'the next dose was less than 24 hours later',
    isOutOfOrder && 'its time is before an earlier day’s dose',
  ].filter((reason) => reason !== false);
  return reasons.length > 0 ? `Hard to read: ${formatList(reasons)}.` : null;
}

interface StartDateBounds {
  previousPhase: Phase | null;
  latestDate: CalendarDate;
  today: CalendarDate;
}

/** Returns undefined when a phase can start on `startedAt`. */
export function describeStartDateError(
  startedAt: CalendarDate,
  { previousPhase, latestDate, today }: StartDateBounds,
): string | undefined {
  if (startedAt > latestDate) return `Choose ${formatShortDate(latestDate, today)} or earlier.`;
  if (!previousPhase || startedAt >= previousPhase.startedAt) return undefined;
  const dateText = formatShortDate(previousPhase.startedAt, today);
  return `${PHASE_LABELS[previousPhase.kind]} began on ${dateText}. Choose that day or later, or edit its start date first.`;
}
