import type { BadgeProps, Tone } from '../../design-system';
import type { ChallengeOutcome } from '../../domain/protocol/challenge';
import { DAY_RESULT_LABELS, OUTCOME_LABELS, STATUS_LABELS } from '../../domain/protocol/labels';
import type { ChallengeProgress, DayProgress, DayResult } from '../../domain/protocol/progress';

const OUTCOME_TONES: Record<ChallengeOutcome, Tone> = {
  tolerated: 'green',
  partial: 'amber',
  not_tolerated: 'red',
};

const DAY_RESULT_TONES: Record<DayResult, Tone> = {
  pending: 'neutral',
  ok: 'green',
  symptoms: 'symptom',
  stopped: 'neutral',
};

export function getChallengeBadge({ outcome, status }: ChallengeProgress): BadgeProps {
  if (outcome)
    return {
      label: outcome === 'partial' ? 'Partly' : OUTCOME_LABELS[outcome],
      tone: OUTCOME_TONES[outcome],
    };
  return { label: STATUS_LABELS[status], tone: status === 'active' ? 'action' : 'neutral' };
}

export function getDayBadge({ dose, result }: DayProgress): BadgeProps {
  if (dose?.eatenG === 0) return { label: 'Not counted', tone: 'neutral' };
  return { label: DAY_RESULT_LABELS[result], tone: DAY_RESULT_TONES[result] };
}
