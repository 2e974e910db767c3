import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  IconButton,
  ListCard,
  Row,
  Screen,
  Text,
  TextCard,
  useGoBack,
} from '../../design-system';
import { formatShortDate } from '../../domain/calendar';
import { getTargetLabel, STATUS_LABELS } from '../../domain/protocol/labels';
import { getActiveChallengeStep } from '../../domain/protocol/next-step';
import type { ChallengeProgress } from '../../domain/protocol/progress';
import { getChallengeFormRoute, getOutcomeRoute } from '../../hooks/protocol/routes';
import { useDeleteChallenge } from '../../hooks/protocol/useChallengeActions';
import { useProtocolQuery } from '../../hooks/protocol/useProtocol';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { MissingRecordView } from '../shared/MissingRecordView';
import { QueryView } from '../shared/QueryView';
import { ActiveChallengeCard } from './ActiveChallengeCard';
import { getChallengeBadge } from './badges';
import { ChallengeDays } from './ChallengeDays';
import { ToleratedDoseCard } from './ToleratedDoseCard';

function ChallengeDetails({ challenge }: { challenge: ChallengeProgress }): ReactElement {
  const today = useToday();
  const { status, startedAt, outcome, toleratedDose, notes } = challenge;
  const statusText = outcome ? ` · ${STATUS_LABELS[status].toLowerCase()}` : '';
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Text color="secondary">
          {startedAt ? `Started ${formatShortDate(startedAt, today)}${statusText}` : 'Not started yet'}
        </Text>
        <Badge {...getChallengeBadge(challenge)} />
      </Row>
      {outcome && <ToleratedDoseCard challenge={challenge} dose={toleratedDose} />}
      {status === 'active' ? (
        <ActiveChallengeCard step={getActiveChallengeStep(challenge, today)} />
      ) : (
        <ListCard>
          <ChallengeDays challenge={challenge} />
        </ListCard>
      )}
      {notes !== '' && <TextCard title="Notes" paragraphs={[notes]} />}
    </>
  );
}

function ChallengeActions({
  challenge: { id, status, outcome },
}: {
  challenge: ChallengeProgress;
}): ReactElement {
  const router = useRouter();
  const openForm = (): void => router.replace(getChallengeFormRoute(id));
  if (status === 'planned') return <Button label="Start or edit" onPress={openForm} />;
  return (
    <Row gap="sm">
      <Button
        fill
        label={outcome ? 'Edit outcome' : 'Add outcome'}
        variant="secondary"
        onPress={() => router.push(getOutcomeRoute(id))}
      />
      <Button fill label="Repeat" onPress={openForm} />
    </Row>
  );
}

export function ChallengeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { alerts } = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const protocolQuery = useProtocolQuery();
  const deleteMutation = useDeleteChallenge();
  const challenge = protocolQuery.data?.challenges.find((candidate) => candidate.id === id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Delete this challenge?',
      message: 'Its results are removed. The meals and symptoms you logged stay in your diary.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(id, {
      onSuccess: () => {
        goBack();
        showToast({ message: 'Challenge deleted' });
      },
    });
  }

  return (
    <Screen
      title={challenge ? getTargetLabel(challenge) : 'Challenge'}
      headerRight={
        challenge && (
          <IconButton icon="trash-can-outline" label="Delete challenge" onPress={confirmDeletion} />
        )
      }
      footer={challenge && challenge.status !== 'active' && <ChallengeActions challenge={challenge} />}
    >
      <QueryView query={protocolQuery}>
        {() =>
          challenge ? (
            <ChallengeDetails challenge={challenge} />
          ) : (
            deleteMutation.isIdle && (
              <MissingRecordView icon="flag-outline" title="This challenge has been deleted" />
            )
          )
        }
      </QueryView>
    </Screen>
  );
}
