import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, sizes, spacing, Text, Touchable, useTheme } from '../../design-system';
import type { CalendarDate } from '../../domain/calendar';
import { describeStep } from '../../domain/protocol/descriptions';
import { getWeekNumber } from '../../domain/protocol/elimination';
import { toSentenceNoun } from '../../domain/protocol/labels';
import type { NextStep } from '../../domain/protocol/next-step';
import { findPhaseOnDate, PHASE_LABELS } from '../../domain/protocol/phase';
import {
  getChangePhaseRoute,
  getOutcomeRoute,
  getStartStepRoute,
  PROTOCOL_ROUTE,
} from '../../hooks/protocol/routes';
import { useNextStepQuery, type ProtocolStep } from '../../hooks/protocol/useProtocol';

interface BannerContent {
  title: string;
  detail: string;
  route: Href;
}

function getStepRoute(step: NextStep): Href {
  if (step.kind === 'recordOutcome') return getOutcomeRoute(step.challenge.id);
  if (step.kind === 'startChallenge' && !step.resumeDate) return getStartStepRoute(step);
  return step.kind === 'startPersonalisation' ? getChangePhaseRoute('personalisation') : PROTOCOL_ROUTE;
}

function getContent({ phases, openPhase, nextStep, today }: ProtocolStep, date: CalendarDate): BannerContent {
  if (date >= today && openPhase && nextStep) {
    const detail = toSentenceNoun(describeStep(nextStep, today));
    return { title: PHASE_LABELS[openPhase.kind], detail, route: getStepRoute(nextStep) };
  }
  const phase = findPhaseOnDate(phases, date);
  if (!phase) return { title: 'Protocol', detail: 'choose a phase', route: getChangePhaseRoute() };
  const detail =
    date < phase.startedAt ? 'before its start date' : `week ${getWeekNumber(phase.startedAt, date)}`;
  return { title: PHASE_LABELS[phase.kind], detail, route: PROTOCOL_ROUTE };
}

/** Names the phase and its next step, or the phase and week of a past `date`. */
export function PhaseBanner({ date }: { date: CalendarDate }): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const { data: protocol } = useNextStepQuery();
  const bannerStyle = [styles.banner, { backgroundColor: colors.action.tint }];
  // The empty banner keeps the cards below it from moving when the content arrives.
  if (!protocol) return <View style={bannerStyle} />;

  const { title, detail, route } = getContent(protocol, date);
  return (
    <Touchable onPress={() => router.navigate(route)} style={bannerStyle}>
      <Icon name="flag-outline" size={20} color="action" />
      <Text variant="caption" color="action" style={styles.text}>
        <Text variant="captionStrong" color="action">
          {title}
        </Text>
        {` · ${detail}`}
      </Text>
      <Icon name="chevron-right" size={20} color="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  text: { flex: 1 },
});
