import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Callout, ListCard, Screen, useGoBack } from '../../design-system';
import { DEFAULT_LIMITS_G, limitFieldSchema } from '../../domain/budget';
import { mapSubgroups, SUBGROUP_LABELS, SUBGROUPS, type SubgroupTotals } from '../../domain/subgroups';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLimitsQuery, useSaveLimits } from '../../hooks/useSettings';
import { useShowToast } from '../../providers/ToastProvider';
import { FormGramsRow } from '../shared/FormFields';
import { QueryView } from '../shared/QueryView';

const TITLE = 'Daily budgets';
const formSchema = z.object(mapSubgroups(() => limitFieldSchema));

function BudgetsForm({ limitsG }: { limitsG: SubgroupTotals }): ReactElement {
  const goBack = useGoBack();
  const showToast = useShowToast();
  const saveLimits = useSaveLimits();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: mapSubgroups((subgroup) => String(limitsG[subgroup])),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) =>
    saveLimits.mutate(values, {
      onSuccess: () => {
        showToast({ message: 'Budgets saved' });
        allowLeaving();
        goBack();
      },
    }),
  );

  function resetToDefaults(): void {
    for (const subgroup of SUBGROUPS) {
      setValue(subgroup, String(DEFAULT_LIMITS_G[subgroup]), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Save budgets"
          isDisabled={!formState.isValid}
          isLoading={saveLimits.isPending}
          onPress={submitForm}
        />
      }
    >
      <Callout message="The defaults are research cut-offs for a single serving, so they are cautious for a whole day. A dietitian can help you set your own." />
      <ListCard>
        {SUBGROUPS.map((subgroup) => (
          <FormGramsRow
            key={subgroup}
            control={control}
            name={subgroup}
            title={SUBGROUP_LABELS[subgroup]}
            subtitle={`Default ${DEFAULT_LIMITS_G[subgroup]} g`}
          />
        ))}
      </ListCard>
      <Button variant="text" label="Reset to defaults" onPress={resetToDefaults} />
    </Screen>
  );
}

export function BudgetsScreen(): ReactElement {
  const limitsQuery = useLimitsQuery();
  if (limitsQuery.data) return <BudgetsForm limitsG={limitsQuery.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={limitsQuery}>{() => null}</QueryView>
    </Screen>
  );
}
