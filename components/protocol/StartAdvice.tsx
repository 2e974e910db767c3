import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Callout } from '../../design-system';
import { formatUpcomingDate } from '../../domain/protocol/descriptions';
import { getTargetLabel, toSentenceNoun } from '../../domain/protocol/labels';
import { findResumeDate, WASHOUT_DAY_COUNT } from '../../domain/protocol/next-step';
import { findActiveChallenge } from '../../domain/protocol/progress';
import { getChallengeRoute } from '../../hooks/protocol/routes';
import type { Protocol } from '../../hooks/protocol/useProtocol';

/** Explains why a challenge cannot start now, or why it may be better to wait. */
export function StartAdvice({ protocol }: { protocol: Protocol }): ReactElement | null {
  const router = useRouter();
  const { challenges, today, hasRecentSymptoms } = protocol;

  const activeChallenge = findActiveChallenge(challenges);
  if (activeChallenge) {
    const requirement = activeChallenge.needsOutcome ? 'Record its outcome' : 'Finish or stop it';
    return (
      <Callout
        icon="information-outline"
        title="One challenge at a time"
        message={`Your ${toSentenceNoun(getTargetLabel(activeChallenge))} challenge is still open, and two at once could not be told apart. ${requirement} first, or plan this one for later.`}
        actions={[
          {
            label: 'See the open challenge',
            onPress: () => router.push(getChallengeRoute(activeChallenge.id)),
          },
        ]}
      />
    );
  }

  const resumeDate = findResumeDate(challenges, today);
  const sentences = [
    resumeDate &&
      `A ${WASHOUT_DAY_COUNT}-day break after your last dose would have you start ${formatUpcomingDate(resumeDate, today)}.`,
    hasRecentSymptoms && 'You logged symptoms in the last 24 hours, which would make a result hard to read.',
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Callout
      icon="clock-outline"
      title="It may help to wait"
      message={`${sentences.join(' ')} You can still start now.`}
    />
  );
}
