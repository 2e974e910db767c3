import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Column, Row, Screen, Text, TextButton, useGoBack } from '../../design-system';
import { isSameTarget, type ChallengePlan, type ChallengeTarget } from '../../domain/protocol/challenge';
import {
  challengeFormSchema,
  createChallengePlan,
  createPlanInput,
  createPresetInput,
  getPreset,
  isPresetInput,
  type ChallengeFormInput,
} from '../../domain/protocol/challenge-form';
import { findActiveChallenge } from '../../domain/protocol/progress';
import { suggestTarget } from '../../domain/protocol/results';
import { PROTOCOL_ROUTE } from '../../hooks/protocol/routes';
import { usePlanChallenge, useStartChallenge } from '../../hooks/protocol/useChallengeActions';
import { useProtocolQuery, type Protocol } from '../../hooks/protocol/useProtocol';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { FormTextField } from '../shared/FormFields';
import { QueryView } from '../shared/QueryView';
import { StartAdvice } from './StartAdvice';
import { TargetPicker } from './TargetPicker';
import { TestFoodField } from './TestFoodField';

const TITLE = 'Start challenge';

function ChallengeForm({ protocol }: { protocol: Protocol }): ReactElement {
  const params = useLocalSearchParams<{ subgroup?: string; source?: string; challengeId?: string }>();
  const { alerts, clock, generateId, haptics } = useServices();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const planMutation = usePlanChallenge();
  const startMutation = useStartChallenge();
  const { challenges, openPhase } = protocol;

  const sourceChallenge = challenges.find(({ id }) => id === params.challengeId);
  const [planIdentity] = useState(() =>
    sourceChallenge?.status === 'planned'
      ? sourceChallenge
      : { id: generateId(), createdAt: clock.getNow().getTime() },
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(challengeFormSchema),
    mode: 'onChange',
    defaultValues: sourceChallenge
      ? createPlanInput(sourceChallenge)
      : createPresetInput(suggestTarget(challenges, params.subgroup, params.source)),
  });
  const [target, testFood, food, doses] = useWatch({
    control,
    name: ['target', 'testFood', 'food', 'doses'],
  });
  const isPreset = isPresetInput({ target, testFood, food, doses });
  const allowLeaving = useDiscardGuard(formState.isDirty && !isPreset);

  function setFields(fields: Partial<ChallengeFormInput>): void {
    for (const name of challengeFormSchema.keyof().options) {
      const value = fields[name];
      if (value !== undefined) setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  /** The user's own food is kept with its doses. A preset's food does not test another target. */
  function changeTarget(nextTarget: ChallengeTarget): void {
    if (isSameTarget(nextTarget, target)) return;
    const presetInput = createPresetInput(nextTarget);
    const hasPresetFood = food?.id === getPreset(target).foodId;
    setFields(hasPresetFood ? presetInput : { target: presetInput.target });
  }

  function savePlan(plan: ChallengePlan): void {
    planMutation.mutate(plan, {
      onSuccess: () => {
        allowLeaving();
        goBack();
        showToast({ message: 'Challenge planned' });
      },
    });
  }

  async function startPlan(plan: ChallengePlan): Promise<void> {
    const isConfirmed =
      openPhase?.kind !== 'elimination' ||
      (await alerts.requestConfirmation({
        title: 'Start Reintroduction?',
        message: 'Challenges belong to Reintroduction, so starting this one ends Elimination today.',
        confirmLabel: 'Change phase',
      }));
    if (!isConfirmed) return;
    startMutation.mutate(plan, {
      onSuccess: () => {
        haptics.playFeedback('success');
        allowLeaving();
        router.dismissTo(PROTOCOL_ROUTE);
      },
    });
  }

  const submitPlan = (handlePlan: (plan: ChallengePlan) => unknown): Promise<void> =>
    handleSubmit((values) => void handlePlan(createChallengePlan(values, planIdentity)))();

  const activeChallenge = findActiveChallenge(challenges);
  const hasStarted = activeChallenge?.id === planIdentity.id;
  const isSaving = planMutation.isPending || startMutation.isPending;
  return (
    <Screen
      title={TITLE}
      backLabel="Cancel"
      footer={
        <Row gap="sm">
          <Button
            fill
            label="Plan for later"
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => submitPlan(savePlan)}
          />
          <Button
            fill
            label="Start now"
            isDisabled={isSaving || activeChallenge !== null}
            onPress={() => submitPlan(startPlan)}
          />
        </Row>
      }
    >
      {!hasStarted && <StartAdvice protocol={protocol} />}
      <Column gap="xl">
        <TargetPicker
          target={target}
          getDefaultTarget={(subgroup) => suggestTarget(challenges, subgroup)}
          onChange={changeTarget}
        />
        <TestFoodField
          target={target}
          testFood={testFood}
          food={food}
          error={formState.errors.testFood?.message}
          onChange={(text, pickedFood) => setFields({ testFood: text, food: pickedFood })}
        />
        <Column gap="md" align="flex-start">
          <Row gap="sm" align="flex-start" style={{ alignSelf: 'stretch' }}>
            {doses.map((_, index) => (
              <Column key={index} fill>
                <FormTextField
                  control={control}
                  name={`doses.${index}`}
                  label={`Day ${index + 1}`}
                  suffix="g"
                  inputMode="decimal"
                  selectTextOnFocus
                />
              </Column>
            ))}
          </Row>
          <Text variant="caption" color="secondary">
            The weight of the food each day. If your dietitian gave you a different food or doses, use theirs.
          </Text>
          {!isPreset && (
            <TextButton
              label="Use the suggested food and doses"
              onPress={() => setFields(createPresetInput(target))}
            />
          )}
        </Column>
      </Column>
    </Screen>
  );
}

/** Takes `subgroup` and `source` to choose a preset, or `challengeId` to edit a plan or repeat a challenge. */
export function ChallengeFormScreen(): ReactElement {
  const protocolQuery = useProtocolQuery();
  if (protocolQuery.data) return <ChallengeForm protocol={protocolQuery.data} />;
  return (
    <Screen title={TITLE} backLabel="Cancel">
      <QueryView query={protocolQuery}>{() => null}</QueryView>
    </Screen>
  );
}
