import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DISCLAIMER } from '../../constants/medical-advice';
import {
  Button,
  Callout,
  Column,
  ListCard,
  ListRow,
  Mark,
  Screen,
  spacing,
  Text,
  Tile,
  type IconName,
} from '../../design-system';

const FEATURES: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'silverware-fork-knife', title: 'Meals and symptoms', subtitle: 'See how the six FODMAPs add up' },
  { icon: 'flag-outline', title: 'One step at a time', subtitle: 'Eliminate, reintroduce, personalise' },
  { icon: 'lock-outline', title: 'Kept on this phone', subtitle: 'No account, tracking or ads' },
];

export function WelcomeScreen(): ReactElement {
  const router = useRouter();
  // The button scrolls with the page, so that a small screen cannot show it without the disclaimer above it.
  return (
    <Screen>
      <Column gap="xs" justify="flex-end" style={styles.heading}>
        <Mark size={84} />
        <Text role="heading" variant="title" style={styles.name}>
          Sixleaf
        </Text>
        <Text variant="large" color="secondary">
          Find out what you can eat.
        </Text>
      </Column>
      <ListCard>
        {FEATURES.map(({ icon, ...text }) => (
          <ListRow key={icon} leading={<Tile icon={icon} />} {...text} />
        ))}
      </ListCard>
      <Callout
        title="Before you start"
        message={DISCLAIMER}
        actions={[{ label: 'When to see a doctor first', onPress: () => router.push('/see-a-doctor') }]}
      />
      <Column gap="xs" justify="flex-end" style={styles.actions}>
        <Button label="I understand" onPress={() => router.push('/welcome/phase')} />
        <Button variant="text" label="Restore a backup" onPress={() => router.push('/restore')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  name: { marginTop: spacing.sm },
  actions: { flexGrow: 1 },
});
