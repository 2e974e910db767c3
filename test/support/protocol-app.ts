import { saveChallengeOutcome, saveChallengePlan, startChallenge } from '../../db/repositories/challenges';
import { listChallengeProgress } from './challenge-progress';
import { saveMeal } from '../../db/repositories/meals';
import {
  challengeFormSchema,
  createChallengePlan,
  createPresetInput,
} from '../../domain/protocol/challenge-form';
import { buildItem, buildMeal } from './factories';
import { renderApp } from './render-app';

const LACTOSE = { subgroup: 'lactose', fructanSource: null };

/** The app starts on 8 January at 12:30. */
export function getJanuaryDate(day, hour = 12, minute = 30) {
  return new Date(2027, 0, day, hour, minute);
}

/** Seeds an active challenge with one dose at each of `doseDates`. */
export async function seedChallenge(queries, { target = LACTOSE, doseDates = [], outcome = null } = {}) {
  const values = challengeFormSchema.parse(createPresetInput(target));
  const plan = createChallengePlan(values, { id: 'seeded', createdAt: 0 });
  await saveChallengePlan(queries, plan);
  await startChallenge(queries, plan.id, '2027-01-01');
  for (const [index, date] of doseDates.entries()) {
    const { id, plannedDoseG } = plan.days[index];
    await saveMeal(queries, buildMeal(date, [buildItem(plan.food, plannedDoseG)], { challengeDayId: id }));
  }
  if (outcome) await saveChallengeOutcome(queries, { id: plan.id, outcome, notes: '' });
}

export function renderProtocol(options = {}) {
  return renderApp({
    initialUrl: '/protocol',
    phase: 'reintroduction',
    phaseStartedAt: '2026-12-21',
    ...options,
  });
}

export function listChallenges(app) {
  return app.readDatabase((queries) => listChallengeProgress(queries, app.services.clock.getNow()));
}

export async function logDose(app) {
  await app.pressControl('Log today’s dose');
  await app.pressControl('Save meal');
}
