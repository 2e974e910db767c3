import { millisecondsInHour } from 'date-fns/constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  DividedList,
  ListRow,
  Row,
  sizes,
  spacing,
  Text,
  TextButton,
  Tile,
} from '../../design-system';
import { describeConfounders, describeDay } from '../../domain/protocol/descriptions';
import { formatDose } from '../../domain/protocol/labels';
import { getActiveChallengeStep } from '../../domain/protocol/next-step';
import {
  findNextDay,
  getResultTime,
  type ChallengeProgress,
  type DayProgress,
  type Dose,
} from '../../domain/protocol/progress';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { getDayBadge } from './badges';

/** The starting time of a symptom added to a finished day, so that it falls inside that day's window. */
const LATE_ENTRY_DELAY_MS = 4 * millisecondsInHour;

function ChallengeDayRow({
  challenge,
  day,
}: {
  challenge: ChallengeProgress;
  day: DayProgress;
}): ReactElement {
  const { clock } = useServices();
  const router = useRouter();
  const today = useToday();
  const { dose, dayNumber, result } = day;
  const isNext =
    findNextDay(challenge)?.id === day.id && getActiveChallengeStep(challenge, today).kind === 'logDose';
  const confounderText = describeConfounders(challenge, day);
  const hasNoEntry = dose?.maxSeverity === null;

  function addSymptom(loggedDose: Dose): void {
    const { epochMs } = loggedDose.eatenAt;
    const nowMs = clock.getNow().getTime();
    const at =
      nowMs > getResultTime(loggedDose).epochMs ? epochMs + LATE_ENTRY_DELAY_MS : Math.max(nowMs, epochMs);
    router.push({ pathname: '/symptom', params: { at } });
  }

  const title = formatDose(dose?.eatenG || day.plannedDoseG, challenge.testFood);
  const subtitle = describeDay(challenge, day, today);
  const badge = dose || result === 'stopped' ? getDayBadge(day) : isNext && { label: 'Next' };
  return (
    <Column>
      <ListRow
        aria-label={[`Day ${dayNumber}`, title, subtitle, badge && badge.label].filter(Boolean).join(', ')}
        title={title}
        subtitle={subtitle}
        leading={<Tile text={String(dayNumber)} color={isNext ? 'action' : 'primary'} />}
        trailing={badge && <Badge {...badge} />}
        onPress={
          dose ? () => router.push({ pathname: '/meal/[id]', params: { id: dose.mealId } }) : undefined
        }
      />
      {(confounderText !== null || hasNoEntry) && (
        <Column gap="sm" style={styles.details}>
          {confounderText && (
            <Text variant="caption" color="secondary">
              {confounderText}
            </Text>
          )}
          {hasNoEntry && (
            <Row wrap style={styles.noEntry}>
              <Text variant="caption" color="secondary">
                {result === 'pending' ? 'No symptoms logged yet.' : 'No symptoms logged.'}
              </Text>
              <TextButton
                label="Add one"
                aria-label={`Add one symptom to day ${dayNumber}`}
                onPress={() => addSymptom(dose)}
              />
            </Row>
          )}
        </Column>
      )}
    </Column>
  );
}

export function ChallengeDays({ challenge }: { challenge: ChallengeProgress }): ReactElement {
  return (
    <DividedList>
      {challenge.days.map((day) => (
        <ChallengeDayRow key={day.id} challenge={challenge} day={day} />
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -spacing.xs, paddingLeft: sizes.tile + spacing.md, paddingBottom: spacing.md },
  noEntry: { columnGap: spacing.sm },
});
