import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Callout, Column, SelectionCard, TallSheet, TextField, useGoBack } from '../../design-system';
import { MAX_NOTES_LENGTH } from '../../domain/meals/meal';
import { CHALLENGE_OUTCOMES, type ChallengeOutcome } from '../../domain/protocol/challenge';
import { describeConfounders } from '../../domain/protocol/descriptions';
import { getTargetLabel, OUTCOME_LABELS } from '../../domain/protocol/labels';
import { findToleratedDose, suggestOutcome, type ChallengeProgress } from '../../domain/protocol/progress';
import { useSaveOutcome } from '../../hooks/protocol/useChallengeActions';
import { useProtocolQuery } from '../../hooks/protocol/useProtocol';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../providers/services';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { ToleratedDoseCard } from './ToleratedDoseCard';

const OUTCOME_DESCRIPTIONS: Record<ChallengeOutcome, string> = {
  tolerated: 'Mild or no symptoms at every dose.',
  partial: 'Fine at a smaller dose only.',
  not_tolerated: 'Symptoms from the smallest dose.',
};

function OutcomeForm({ challenge }: { challenge: ChallengeProgress }): ReactElement {
  const { haptics } = useServices();
  const goBack = useGoBack();
  const suggestedOutcome = suggestOutcome(challenge.days);
  const initialOutcome = challenge.outcome ?? suggestedOutcome;
  const [outcome, setOutcome] = useState(initialOutcome);
  const [notes, setNotes] = useState(challenge.notes);
  const allowLeaving = useDiscardGuard(outcome !== initialOutcome || notes !== challenge.notes);
  const { mutate: saveOutcome, isPending } = useSaveOutcome();
  const hasConfounders = challenge.days.some((day) => describeConfounders(challenge, day) !== null);

  function handleSaved(): void {
    haptics.playFeedback('success');
    allowLeaving();
    goBack();
  }

  return (
    <TallSheet
      title={`${getTargetLabel(challenge)}: how did it go?`}
      footer={
        <Button
          label="Save outcome"
          isDisabled={outcome === null}
          isLoading={isPending}
          onPress={() =>
            saveOutcome({ id: challenge.id, outcome, notes: notes.trim() }, { onSuccess: handleSaved })
          }
        />
      }
    >
      <ToleratedDoseCard challenge={challenge} dose={findToleratedDose(challenge.days, outcome)} />
      {suggestedOutcome === null && (
        <Callout
          tone="neutral"
          message="The days logged are not enough for a suggestion. Choose an outcome, or close this and repeat the challenge later."
        />
      )}
      {hasConfounders && (
        <Callout
          tone="neutral"
          message="Other foods, earlier symptoms or the timing of doses make some days hard to read. If you are unsure, repeat the challenge later."
        />
      )}
      <Column role="radiogroup" aria-label="Outcome" gap="sm">
        {CHALLENGE_OUTCOMES.map((option) => (
          <SelectionCard
            key={option}
            title={
              option === suggestedOutcome ? `${OUTCOME_LABELS[option]} (suggested)` : OUTCOME_LABELS[option]
            }
            description={OUTCOME_DESCRIPTIONS[option]}
            isSelected={option === outcome}
            onPress={() => setOutcome(option)}
          />
        ))}
      </Column>
      <TextField
        label="Notes (optional)"
        multiline
        maxLength={MAX_NOTES_LENGTH}
        value={notes}
        onChangeText={setNotes}
      />
    </TallSheet>
  );
}

function canHaveOutcome({ status, needsOutcome }: ChallengeProgress): boolean {
  return needsOutcome || status === 'completed' || status === 'stopped';
}

export function OutcomeSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const protocolQuery = useProtocolQuery();
  const challenge = protocolQuery.data?.challenges.find((candidate) => candidate.id === id);
  if (challenge && canHaveOutcome(challenge)) return <OutcomeForm challenge={challenge} />;

  const title = challenge ? 'This challenge has not finished' : 'This challenge has been deleted';
  return (
    <TallSheet title="Outcome">
      <QueryView query={protocolQuery}>
        {() => <MissingRecordView icon="flag-outline" title={title} />}
      </QueryView>
    </TallSheet>
  );
}
