import type { ReactElement } from 'react';
import { Button, Callout, Column, ListCard, ListRow, Screen, spacing, Text, Tile } from '../../design-system';
import { HEALTH_TYPE_LABELS } from '../../domain/health/health-day';
import { HEALTH_TYPES } from '../../domain/settings';
import { useChangeHealthTypes } from '../../hooks/health/useHealth';
import { useServices } from '../../providers/services';
import { HEALTH_TYPE_DETAILS } from './health-types';

interface HealthConnectStepProps {
  /** Called after skipping, or after the permission prompt whatever its answer. */
  onDone: () => void;
}

export function HealthConnectStep({ onDone }: HealthConnectStepProps): ReactElement {
  const { healthSource } = useServices();
  const { mutate: changeTypes, isPending } = useChangeHealthTypes();

  function connectHealth(): void {
    changeTypes({ types: HEALTH_TYPES, requestedTypes: HEALTH_TYPES }, { onSuccess: () => onDone() });
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Connect Health" isLoading={isPending} onPress={connectHealth} />
          <Button label="Skip" variant="text" isDisabled={isPending} onPress={onDone} />
        </>
      }
    >
      <Column gap="xs" style={{ paddingTop: spacing.xxxl, paddingBottom: spacing.sm }}>
        <Text role="heading" variant="title">
          The wider picture
        </Text>
        <Text variant="large" color="secondary">
          Sixleaf can show these from {healthSource.name} beside your symptoms, on this phone only.
        </Text>
      </Column>
      <ListCard>
        {HEALTH_TYPES.map((type) => (
          <ListRow
            key={type}
            title={HEALTH_TYPE_LABELS[type]}
            subtitle={HEALTH_TYPE_DETAILS[type].description}
            leading={<Tile icon={HEALTH_TYPE_DETAILS[type].icon} />}
          />
        ))}
      </ListCard>
      <Callout
        icon="lock-outline"
        title="Optional and private"
        message="Health data is only read. It is never sent, backed up or exported. You can change this in Settings."
      />
    </Screen>
  );
}
