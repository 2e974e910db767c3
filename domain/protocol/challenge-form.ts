import { z } from 'zod';
import { CHALLENGE_PRESETS, type ChallengePreset } from '../../constants/challenge-presets';
import { findBuiltinFood } from '../foods/catalog';
import { foodSnapshotSchema, type FoodComposition } from '../foods/food';
import { portionFieldSchema } from '../foods/portion';
import { getPortionThresholds } from '../foods/rating';
import { subgroupSchema, type Subgroup } from '../subgroups';
import { FRUCTAN_SOURCES, isSameTarget, type ChallengePlan, type ChallengeTarget } from './challenge';

export const MAX_TEST_FOOD_LENGTH = 80;

export const challengeFormSchema = z.object({
  target: z.object({ subgroup: subgroupSchema, fructanSource: z.enum(FRUCTAN_SOURCES).nullable() }),
  testFood: z.string().trim().min(1, 'Enter a test food').max(MAX_TEST_FOOD_LENGTH),
  /** Parsing strips a full `Food` down to its snapshot. */
  food: foodSnapshotSchema.nullable(),
  doses: z.array(portionFieldSchema),
});
export type ChallengeFormInput = z.input<typeof challengeFormSchema>;
export type ChallengeFormOutput = z.output<typeof challengeFormSchema>;

export function getPreset(target: ChallengeTarget): ChallengePreset {
  const preset = CHALLENGE_PRESETS.find((candidate) => isSameTarget(candidate, target));
  if (!preset)
    throw new RangeError(
      `No preset has subgroup ${target.subgroup} and fructanSource ${target.fructanSource}`,
    );
  return preset;
}

export function createPresetInput(target: ChallengeTarget): ChallengeFormInput {
  const { subgroup, fructanSource, testFood, foodId, dosesG } = getPreset(target);
  return {
    target: { subgroup, fructanSource },
    testFood,
    food: findBuiltinFood(foodId) ?? null,
    doses: dosesG.map(String),
  };
}

export function createPlanInput({
  subgroup,
  fructanSource,
  testFood,
  food,
  days,
}: ChallengePlan): ChallengeFormInput {
  return {
    target: { subgroup, fructanSource },
    testFood,
    food,
    doses: days.map(({ plannedDoseG }) => String(plannedDoseG)),
  };
}

/** Returns true when the food and doses are those of the target's preset. */
export function isPresetInput({ target, testFood, food, doses }: ChallengeFormInput): boolean {
  const preset = getPreset(target);
  return testFood === preset.testFood && food?.id === preset.foodId && doses.join() === preset.dosesG.join();
}

export function createChallengePlan(
  { target, testFood, food, doses }: ChallengeFormOutput,
  { id, createdAt }: Pick<ChallengePlan, 'id' | 'createdAt'>,
): ChallengePlan {
  const days = doses.map((plannedDoseG, index) => ({
    id: `${id}-${index + 1}`,
    dayNumber: index + 1,
    plannedDoseG,
  }));
  return { id, ...target, testFood, food, days, createdAt };
}

/** Returns true when `subgroup` is the first to reach its cut-off as the portion of `food` grows. */
export function isDominantSubgroup(food: FoodComposition, subgroup: Subgroup): boolean {
  return getPortionThresholds(food)?.subgroup === subgroup;
}
