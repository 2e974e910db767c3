import * as fc from 'fast-check';
import { addCalendarDays, formatCalendarDate } from '../../domain/calendar';
import { findPhaseOnDate, PHASE_KINDS } from '../../domain/protocol/phase';
import { createTimestamp, getCalendarDate } from '../../domain/timestamp';
import {
  createTestDose,
  createTestFood,
  createTestMeal,
  createTestPlan,
  createTestSymptom,
  getDateAtHour,
} from '../../test/support/protocol-fixtures';
import { openTestDatabase } from '../../test/support/sql-js-connection';
import { phases } from '../schema/protocol';
import {
  deleteChallenge,
  saveChallengeOutcome,
  saveChallengePlan,
  startChallenge,
  stopChallenge,
} from './challenges';
import { listChallengeProgress } from '../../test/support/challenge-progress';
import { deleteMeal, findMeal, saveMeal } from './meals';
import { listPhases, movePhaseStart, startPhase } from './phases';
import { deleteSymptom, saveSymptom } from './symptoms';

const UNIQUE_VIOLATION = { cause: { message: expect.stringContaining('UNIQUE constraint failed') } };

let database;

function runTask(task, ...parameters) {
  return database.runTransaction((queries) => task(queries, ...parameters));
}

function changePhase(kind, startedAt) {
  return runTask(startPhase, { id: `${kind}-${startedAt}`, kind, startedAt });
}

async function startTestChallenge(id = 'challenge') {
  await runTask(saveChallengePlan, createTestPlan(id));
  await runTask(startChallenge, id, '2026-06-15');
}

async function loadChallenge() {
  const [challenge] = await runTask(listChallengeProgress, getDateAtHour(1000));
  return challenge;
}

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('phases', () => {
  beforeEach(() => changePhase('elimination', '2026-05-01'));

  test('starting a phase closes the previous one', async () => {
    await changePhase('personalisation', '2026-06-15');
    expect((await runTask(listPhases)).map(({ endedAt }) => endedAt)).toEqual(['2026-06-15', null]);
  });

  test('a phase cannot start before the open one', async () => {
    await expect(changePhase('reintroduction', '2026-04-30')).rejects.toThrow(RangeError);
  });

  test('going back on the same date restores the previous phase', async () => {
    await changePhase('reintroduction', '2026-06-15');
    await changePhase('elimination', '2026-06-15');
    expect(await runTask(listPhases)).toMatchObject([{ startedAt: '2026-05-01', endedAt: null }]);
  });

  test('changing phase stops the active challenge', async () => {
    await startTestChallenge();
    await changePhase('personalisation', '2026-06-16');
    expect((await loadChallenge()).status).toBe('stopped');
  });

  test('the database rejects a second open phase', async () => {
    const row = { id: 'second', position: 1, kind: 'reintroduction', startedAt: '2026-06-15' };
    await expect(runTask((queries) => queries.insert(phases).values(row))).rejects.toMatchObject(
      UNIQUE_VIOLATION,
    );
  });

  test('in New York, a phase shows the date on which it was started', async () => {
    setTimeZone('America/New_York');
    await changePhase('reintroduction', '2026-06-15');
    expect(formatCalendarDate((await runTask(listPhases))[1].startedAt, 'd MMMM')).toBe('15 June');
  });

  test('in New York, a meal at 21:00 the evening before a phase keeps the previous phase', async () => {
    setTimeZone('America/New_York');
    await changePhase('reintroduction', '2026-06-15');
    const mealDate = getCalendarDate(createTimestamp(new Date('2026-06-15T01:00Z')));
    expect(findPhaseOnDate(await runTask(listPhases), mealDate).kind).toBe('elimination');
  });

  test('moving a start date changes the phase of the dates that it passes', async () => {
    await changePhase('reintroduction', '2026-06-15');
    await runTask(movePhaseStart, 'reintroduction-2026-06-15', '2026-06-10');
    expect(findPhaseOnDate(await runTask(listPhases), '2026-06-14').kind).toBe('reintroduction');
  });

  test('a date before the first phase belongs to the first', async () => {
    await changePhase('reintroduction', '2026-06-15');
    expect(findPhaseOnDate(await runTask(listPhases), '2026-01-01').kind).toBe('elimination');
  });
});

describe('a challenge with a dose and symptoms two hours later', () => {
  beforeEach(async () => {
    await startTestChallenge();
    await runTask(saveMeal, createTestDose(1));
    await runTask(saveSymptom, createTestSymptom(2, 5));
  });

  test('has the day result symptoms', async () => {
    expect((await loadChallenge()).days[0].result).toBe('symptoms');
  });

  test('follows a doubled portion moved to the previous day', async () => {
    await runTask(saveMeal, createTestDose(1, { portionG: 200, hour: -24 }));
    expect((await loadChallenge()).days[0]).toMatchObject({
      result: 'ok',
      dose: { eatenG: 200, amountG: 4 },
    });
  });

  test('follows an edit of the symptom', async () => {
    await runTask(saveSymptom, createTestSymptom(2, 3));
    expect((await loadChallenge()).days[0].result).toBe('ok');
  });

  test('follows deletion of the symptom', async () => {
    await runTask(deleteSymptom, 'symptom-2');
    expect((await loadChallenge()).days[0].result).toBe('ok');
  });

  test('follows deletion of the meal', async () => {
    await runTask(deleteMeal, 'dose-1');
    expect((await loadChallenge()).days[0]).toMatchObject({ result: 'pending', dose: null });
  });

  test('loads the entries that confound the result', async () => {
    await runTask(saveSymptom, createTestSymptom(-20, 6));
    await runTask(
      saveMeal,
      createTestMeal('lunch', { hour: 4, food: createTestFood('onion', { fructan: 2 }) }),
    );
    expect((await loadChallenge()).days[0].dose).toMatchObject({
      hasPriorSymptoms: true,
      otherHighFoods: ['onion'],
    });
  });

  test('unlinks its meal when deleted', async () => {
    await runTask(deleteChallenge, 'challenge');
    expect(await runTask(findMeal, 'dose-1')).toMatchObject({ challengeDayId: null });
  });

  test('stays stopped when it gets an outcome', async () => {
    await runTask(stopChallenge, 'challenge');
    await runTask(saveChallengeOutcome, { id: 'challenge', outcome: 'not_tolerated', notes: '' });
    expect(await loadChallenge()).toMatchObject({ status: 'stopped', outcome: 'not_tolerated' });
  });

  test('cannot have its plan replaced', async () => {
    await expect(runTask(saveChallengePlan, createTestPlan())).rejects.toThrow(RangeError);
  });

  test('makes the database reject a second active challenge', async () => {
    await expect(startTestChallenge('second')).rejects.toMatchObject(UNIQUE_VIOLATION);
  });
});

describe('after any sequence of actions', () => {
  const date = fc.nat(5).map((dayCount) => addCalendarDays('2026-06-15', dayCount));
  const challengeId = fc.constantFrom('a', 'b', 'c');
  const phaseId = fc.constantFrom('p', 'q', 'r', 's', 't');
  const action = fc.oneof(
    fc.tuple(
      fc.constant(startPhase),
      fc.record({ id: phaseId, kind: fc.constantFrom(...PHASE_KINDS), startedAt: date }),
    ),
    fc.tuple(fc.constant(movePhaseStart), phaseId, date),
    fc.tuple(
      fc.constant(saveChallengePlan),
      challengeId.map((id) => createTestPlan(id)),
    ),
    { weight: 3, arbitrary: fc.tuple(fc.constant(startChallenge), challengeId, date) },
    fc.tuple(fc.constantFrom(stopChallenge, deleteChallenge), challengeId),
    fc.tuple(
      fc.constant(saveChallengeOutcome),
      challengeId.map((id) => ({ id, outcome: 'partial', notes: '' })),
    ),
  );

  function assertAfterEachAction(assertInvariant) {
    const property = fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 25 }), async (actions) => {
      database = await openTestDatabase();
      await changePhase('elimination', '2026-06-15');
      for (const id of ['a', 'b']) await runTask(saveChallengePlan, createTestPlan(id));
      for (const [task, ...parameters] of actions) {
        await Promise.allSettled([runTask(task, ...parameters)]);
        await assertInvariant();
      }
    });
    return fc.assert(property, { numRuns: 30 });
  }

  test('only the last phase is open, and each other ends where the next starts', () =>
    assertAfterEachAction(async () => {
      const history = await runTask(listPhases);
      const nextStartDates = history.slice(1).map(({ startedAt }) => startedAt);
      expect(history.map(({ endedAt }) => endedAt)).toEqual([...nextStartDates, null]);
    }));

  test('at most one challenge is active', () =>
    assertAfterEachAction(async () => {
      const challenges = await runTask(listChallengeProgress, getDateAtHour(0));
      expect(challenges.filter(({ status }) => status === 'active').length).toBeLessThanOrEqual(1);
    }));
});
