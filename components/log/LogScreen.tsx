import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Callout,
  Icon,
  radius,
  Row,
  Section,
  sizes,
  spacing,
  TabScreen,
  Text,
  TextButton,
  Touchable,
  useTheme,
  type IconName,
} from '../../design-system';
import { formatCalendarDate } from '../../domain/calendar';
import { useFoodHistoryQuery } from '../../hooks/meals/useQuickLog';
import { useSelectDate, useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../providers/NowProvider';
import { hasQuickLogChips, QuickLogChips } from '../quick-log/QuickLogChips';
import { RepeatMealSection } from '../quick-log/RepeatMealSection';
import { SEARCH_PLACEHOLDER } from '../search/SearchScreen';
import { QueryView } from '../shared/QueryView';

const METHODS: { label: string; icon: IconName; route: string }[] = [
  { label: 'Camera', icon: 'camera-outline', route: '/capture/camera' },
  { label: 'Photo library', icon: 'image-multiple-outline', route: '/capture/library' },
  { label: 'Barcode', icon: 'barcode-scan', route: '/capture/barcode' },
  { label: 'Voice', icon: 'microphone-outline', route: '/capture/voice' },
  { label: 'Recipe URL', icon: 'link-variant', route: '/capture/recipe' },
  { label: 'Manual', icon: 'pencil-outline', route: '/search' },
];

function MethodChooser(): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  return (
    <>
      <Touchable
        aria-label="Search, or type a meal"
        onPress={() => router.push('/search')}
        style={[styles.searchButton, { backgroundColor: colors.track }]}
      >
        <Icon name="magnify" color="secondary" />
        <Text color="secondary" numberOfLines={1} isCompact style={styles.searchLabel}>
          {SEARCH_PLACEHOLDER}
        </Text>
      </Touchable>
      <Row gap="sm" align="stretch" wrap>
        {METHODS.map(({ label, icon, route }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => router.push(route)}
            style={[styles.method, { backgroundColor: colors.card }]}
          >
            <Icon name={icon} size={26} color="action" />
            <Text variant="captionStrong" align="center" isCompact>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

export function LogScreen(): ReactElement {
  const router = useRouter();
  const today = useToday();
  const date = useSelectedDate();
  const selectDate = useSelectDate();
  const historyQuery = useFoodHistoryQuery();

  return (
    <TabScreen title="Log a meal">
      {date !== today && (
        <Callout
          icon="calendar-blank-outline"
          message={`Logging for ${formatCalendarDate(date, 'EEEE d MMMM')}.`}
          actions={[{ label: 'Log for today instead', onPress: () => selectDate(today) }]}
        />
      )}
      <MethodChooser />
      <QueryView query={historyQuery}>
        {(history) => (
          <>
            <Section
              title="Your usual"
              accessory={
                <TextButton
                  label="Manage"
                  aria-label="Manage your usual"
                  onPress={() => router.push('/your-usual')}
                />
              }
              footnote={
                hasQuickLogChips(history)
                  ? 'Tap to log. Press and hold to change the amount first.'
                  : 'Foods that you log or pin will appear here, to log again in one tap.'
              }
            >
              <QuickLogChips history={history} rowCount={2} />
            </Section>
            <RepeatMealSection latestMeals={history.latestMeals} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchButton: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  searchLabel: { flex: 1 },
  method: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
