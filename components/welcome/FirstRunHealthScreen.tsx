import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { calendarDateSchema } from '../../domain/calendar';
import { PHASE_KINDS } from '../../domain/protocol/phase';
import { useCompleteFirstRun } from '../../hooks/useCompleteFirstRun';
import { HealthConnectStep } from '../health/HealthConnectStep';

const paramsSchema = z.object({ kind: z.enum(PHASE_KINDS), startedAt: calendarDateSchema });

/** The last step of first run. Completing it makes the root layout show Today. */
export function FirstRunHealthScreen(): ReactElement {
  const { data: startingPhase } = paramsSchema.safeParse(useLocalSearchParams());
  const completeFirstRun = useCompleteFirstRun();
  if (!startingPhase) return <Redirect href="/welcome" />;
  return <HealthConnectStep onDone={() => completeFirstRun.mutate(startingPhase)} />;
}
