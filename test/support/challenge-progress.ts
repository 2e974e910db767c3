import { getProtocolRecords } from '../../db/protocol-records';
import { calculateProgress } from '../../domain/protocol/progress';

/** Returns every stored challenge with its results as of `now`. */
export async function listChallengeProgress(queries, now) {
  const { challenges, doseEntries } = await getProtocolRecords(queries, now, 'doseDays');
  return challenges.map((challenge) => calculateProgress(challenge, doseEntries, now));
}
