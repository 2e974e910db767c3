import { z } from 'zod';
import { MAX_LIMIT_G, MIN_LIMIT_G } from '../budget';
import { calendarDateSchema } from '../calendar';
import { foodSchema, foodSnapshotSchema } from '../foods/food';
import { foodPortionSchema, mealSchema, savedMealSchema, type Meal } from '../meals/meal';
import {
  CHALLENGE_DAY_COUNT,
  CHALLENGE_OUTCOMES,
  CHALLENGE_STATUSES,
  FRUCTAN_SOURCES,
} from '../protocol/challenge';
import { PHASE_KINDS } from '../protocol/phase';
import { settingsSchema } from '../settings';
import { subgroupSchema } from '../subgroups';
import { symptomSchema } from '../symptoms/symptom';
import { timestampSchema } from '../timestamp';

/**
 * The records of a backup file, each collection after those that it references. They follow the domain
 * types, not the tables. A change that rejects the committed fixture needs a new format version.
 */
const RECORD_SCHEMAS = {
  settings: settingsSchema.partial(),
  budgets: z.object({
    subgroup: subgroupSchema,
    dailyLimitG: z.number().min(MIN_LIMIT_G).max(MAX_LIMIT_G),
  }),
  phases: z.object({
    id: z.string(),
    position: z.int().nonnegative(),
    kind: z.enum(PHASE_KINDS),
    startedAt: calendarDateSchema,
    endedAt: calendarDateSchema.nullable(),
  }),
  challenges: z.object({
    id: z.string(),
    subgroup: subgroupSchema,
    fructanSource: z.enum(FRUCTAN_SOURCES).nullable(),
    testFood: z.string(),
    food: foodSnapshotSchema.nullable(),
    status: z.enum(CHALLENGE_STATUSES),
    startedAt: calendarDateSchema.nullable(),
    outcome: z.enum(CHALLENGE_OUTCOMES).nullable(),
    notes: z.string(),
    createdAt: z.int(),
  }),
  challengeDays: z.object({
    id: z.string(),
    challengeId: z.string(),
    dayNumber: z.int().min(1).max(CHALLENGE_DAY_COUNT),
    plannedDoseG: foodPortionSchema.shape.portionG,
  }),
  toleranceNotes: z.object({
    id: z.string(),
    subgroup: subgroupSchema.nullable(),
    text: z.string(),
    createdAt: z.int(),
  }),
  storedFoods: z.object({
    food: foodSchema,
    ingredients: z.array(foodPortionSchema).nullable(),
    batchWeightG: z.number().positive().nullable(),
    updatedAt: z.int(),
  }),
  pinnedFoods: z.object({ foodId: z.string(), pinnedAt: z.int() }),
  savedMeals: savedMealSchema,
  symptoms: symptomSchema,
  /** A file holds no paths, so it cannot direct a write outside the photo directory. */
  meals: mealSchema.omit({ photoPath: true }).extend({ hasPhoto: z.boolean() }),
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** Each collection's record as a file holds it. */
export type FileRecords = { [Name in CollectionName]: z.infer<(typeof RECORD_SCHEMAS)[Name]> };
/** Each collection's record as the database holds it. */
export type DiaryRecords = Omit<FileRecords, 'meals'> & { meals: Meal };

/** Consecutive records of one collection. */
export type FilePage = {
  [Name in CollectionName]: { collection: Name; records: FileRecords[Name][] };
}[CollectionName];
export type DiaryPage<Name extends CollectionName = CollectionName> = {
  [Key in Name]: { collection: Key; records: DiaryRecords[Key][] };
}[Name];

const pageEnvelopeSchema = z.object({ collection: z.enum(COLLECTION_NAMES), records: z.array(z.unknown()) });

/** Throws a ZodError for the first invalid record. */
export function parseFilePage(value: unknown): FilePage {
  const { collection, records } = pageEnvelopeSchema.parse(value);
  const recordSchema = RECORD_SCHEMAS[collection];
  return { collection, records: records.map((record) => recordSchema.parse(record)) } as FilePage;
}

export const backupMetadataSchema = z.object({ createdAt: timestampSchema });
export type BackupMetadata = z.infer<typeof backupMetadataSchema>;
