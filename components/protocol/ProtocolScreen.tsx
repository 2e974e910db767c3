import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, StateView, TabScreen, TextButton } from '../../design-system';
import { getChangePhaseRoute } from '../../hooks/protocol/routes';
import { useProtocolQuery, type Protocol } from '../../hooks/protocol/useProtocol';
import { QueryView } from '../shared/QueryView';
import { BudgetOffers } from './BudgetOffers';
import { NextStepCard } from './NextStepCard';
import { PhaseTimeline } from './PhaseTimeline';
import { SubgroupList } from './SubgroupList';
import { ToleranceNotes } from './ToleranceNotes';

function ProtocolOverview({ protocol }: { protocol: Protocol }): ReactElement {
  const router = useRouter();
  const { openPhase, nextStep } = protocol;
  if (!openPhase || !nextStep) {
    return (
      <StateView icon="flag-outline" title="No phase yet" message="Choose where you are in the plan.">
        <Button label="Choose a phase" onPress={() => router.push(getChangePhaseRoute())} />
      </StateView>
    );
  }

  return (
    <>
      <PhaseTimeline protocol={protocol} openPhase={openPhase} />
      <NextStepCard step={nextStep} openPhase={openPhase} />
      <SubgroupList protocol={protocol} />
      {openPhase.kind === 'personalisation' && <BudgetOffers challenges={protocol.challenges} />}
      <ToleranceNotes />
    </>
  );
}

export function ProtocolScreen(): ReactElement {
  const router = useRouter();
  const protocolQuery = useProtocolQuery();
  return (
    <TabScreen
      title="Protocol"
      headerRight={<TextButton label="Change phase" onPress={() => router.push(getChangePhaseRoute())} />}
    >
      <QueryView query={protocolQuery}>{(protocol) => <ProtocolOverview protocol={protocol} />}</QueryView>
    </TabScreen>
  );
}
