import type { CalendarDate, DateRange } from '../calendar';
import { getCalendarDate } from '../timestamp';
import type { DiaryPage } from './records';

/** What users compare before one diary replaces another. */
export interface DiarySummary {
  mealCount: number;
  symptomCount: number;
  photoCount: number;
  challengeCount: number;
  toleranceNoteCount: number;
  customFoodCount: number;
  /** From the first to the last meal or symptom, or null when there is neither. */
  entryRange: DateRange | null;
}

export const EMPTY_SUMMARY: DiarySummary = {
  mealCount: 0,
  symptomCount: 0,
  photoCount: 0,
  challengeCount: 0,
  toleranceNoteCount: 0,
  customFoodCount: 0,
  entryRange: null,
};

export function extendRange(range: DateRange | null, dates: readonly CalendarDate[]): DateRange | null {
  const sortedDates = [...dates, ...(range ? [range.startDate, range.endDate] : [])].sort();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

export function addPageToSummary(summary: DiarySummary, { collection, records }: DiaryPage): DiarySummary {
  switch (collection) {
    case 'meals': {
      const dates = records.map(({ eatenAt }) => getCalendarDate(eatenAt));
      return {
        ...summary,
        mealCount: summary.mealCount + records.length,
        photoCount: summary.photoCount + records.filter(({ photoPath }) => photoPath !== null).length,
        entryRange: extendRange(summary.entryRange, dates),
      };
    }
    case 'symptoms': {
      const dates = records.map(({ occurredAt }) => getCalendarDate(occurredAt));
      return {
        ...summary,
        symptomCount: summary.symptomCount + records.length,
        entryRange: extendRange(summary.entryRange, dates),
      };
    }
    case 'challenges':
      return { ...summary, challengeCount: summary.challengeCount + records.length };
    case 'toleranceNotes':
      return { ...summary, toleranceNoteCount: summary.toleranceNoteCount + records.length };
    case 'storedFoods': {
      const customFoods = records.filter(({ food }) => food.source === 'custom');
      return { ...summary, customFoodCount: summary.customFoodCount + customFoods.length };
    }
    default:
      return summary;
  }
}
