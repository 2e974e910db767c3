import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CHALLENGE_PRESETS } from '../../constants/challenge-presets';
import { Column, ProgressBar, radius, sizes, spacing, Text, Touchable, useTheme } from '../../design-system';
import { countDaysBetween, formatCalendarDate, type CalendarDate } from '../../domain/calendar';
import { getWeekNumber, MAX_ELIMINATION_WEEKS } from '../../domain/protocol/elimination';
import { PHASE_KINDS, PHASE_LABELS, type Phase, type PhaseKind } from '../../domain/protocol/phase';
import { countTestedTargets } from '../../domain/protocol/results';
import { PHASE_DATES_ROUTE } from '../../hooks/protocol/routes';
import type { Protocol } from '../../hooks/protocol/useProtocol';

/** Below this window width, "Personalisation" does not fit a third of the row at caption size. */
const NARROW_WIDTH = 360;
/** An older date shows its year instead of its day, since a segment has no room for both. */
const RECENT_DAY_COUNT = 330;

interface Segment {
  label: string;
  dateText: string;
  /** Null for a phase that is still ahead. */
  fraction: number | null;
}

function formatSegmentDate(date: CalendarDate, today: CalendarDate): string {
  return formatCalendarDate(date, countDaysBetween(date, today) > RECENT_DAY_COUNT ? 'MMM yyyy' : 'd MMM');
}

function getOpenPhaseFraction({ kind, startedAt }: Phase, { challenges, today }: Protocol): number {
  if (kind === 'elimination') return getWeekNumber(startedAt, today) / MAX_ELIMINATION_WEEKS;
  return kind === 'reintroduction' ? countTestedTargets(challenges) / CHALLENGE_PRESETS.length : 1;
}

function getSegment(kind: PhaseKind, openPhase: Phase, protocol: Protocol): Segment {
  const label = PHASE_LABELS[kind];
  const phase = protocol.phases.findLast((candidate) => candidate.kind === kind);
  if (!phase) return { label, dateText: 'Not started', fraction: null };
  if (phase.endedAt && PHASE_KINDS.indexOf(kind) > PHASE_KINDS.indexOf(openPhase.kind)) {
    return { label, dateText: `until ${formatSegmentDate(phase.endedAt, protocol.today)}`, fraction: null };
  }
  const fraction = phase.endedAt ? 1 : getOpenPhaseFraction(phase, protocol);
  return { label, dateText: `from ${formatSegmentDate(phase.startedAt, protocol.today)}`, fraction };
}

export function PhaseTimeline({
  protocol,
  openPhase,
}: {
  protocol: Protocol;
  openPhase: Phase;
}): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const segments = PHASE_KINDS.map((kind) => getSegment(kind, openPhase, protocol));
  const openLabel = PHASE_LABELS[openPhase.kind];
  const summary = segments.map(({ label, dateText }) => `${label} ${dateText}`).join(', ');

  return (
    <Touchable
      aria-label={`${summary}. You are in ${openLabel}. Edit start dates`}
      onPress={() => router.push(PHASE_DATES_ROUTE)}
      style={styles.timeline}
    >
      {segments.map(({ label, dateText, fraction }) => (
        <Column key={label} fill gap="xs">
          {fraction === null ? (
            <View style={[styles.track, { backgroundColor: colors.track }]} />
          ) : (
            <ProgressBar fraction={fraction} />
          )}
          <Text
            variant={isNarrow ? 'microStrong' : 'captionStrong'}
            color={label === openLabel ? 'action' : 'primary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            isCompact
          >
            {label}
          </Text>
          <Text variant="micro" color="secondary" isCompact>
            {dateText}
          </Text>
        </Column>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: spacing.xs },
  track: { height: sizes.progressBar, borderRadius: radius.pill },
});
