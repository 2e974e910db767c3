import type { ReactElement } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Chip,
  ListCard,
  Row,
  Section,
  spacing,
  SwitchRow,
  Text,
  ThemeProvider,
  useTheme,
} from '../../design-system';
import { NETWORK_MODES, STORAGE_MODES, type FakeControls } from '../fakes/controls';

const MODE_LABELS = {
  online: 'Online',
  offline: 'Offline',
  timeout: 'Timeout',
  serverError: 'Error 500',
  working: 'Working',
  slow: 'Slow',
  full: 'Disk full',
  unreadable: 'Unreadable',
};

export interface DevPanelProps {
  controls: FakeControls;
  onLoadDemoDiary: () => void;
  onRestart: () => void;
  onClose?: () => void;
}

function PanelContent({ controls, onLoadDemoDiary, onRestart, onClose }: DevPanelProps): ReactElement {
  const { colors } = useTheme();
  const conditions = useStore(controls);
  return (
    <ScrollView
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={{ padding: spacing.xl, gap: spacing.md }}
    >
      <Text variant="heading">Development panel</Text>
      <Section title="Network">
        <Row gap="sm" wrap>
          {NETWORK_MODES.map((networkMode) => (
            <Chip
              key={networkMode}
              role="radio"
              label={MODE_LABELS[networkMode]}
              isSelected={conditions.networkMode === networkMode}
              onPress={() => controls.setState({ networkMode })}
            />
          ))}
        </Row>
      </Section>
      <Section title="Storage">
        <Row gap="sm" wrap>
          {STORAGE_MODES.map((storageMode) => (
            <Chip
              key={storageMode}
              role="radio"
              label={MODE_LABELS[storageMode]}
              isSelected={conditions.storageMode === storageMode}
              onPress={() => controls.setState({ storageMode })}
            />
          ))}
        </Row>
      </Section>
      <ListCard>
        <SwitchRow
          title="Deny permissions"
          subtitle="Camera, microphone, notifications and Health"
          isOn={conditions.isPermissionDenied}
          onChange={(isPermissionDenied) => controls.setState({ isPermissionDenied })}
        />
      </ListCard>
      <Section title="Diary" footnote="The demo diary replaces everything in this preview.">
        <Button label="Load demo diary" onPress={onLoadDemoDiary} />
        <Button label="Restart app" variant="secondary" onPress={onRestart} />
      </Section>
      {onClose && <Button label="Close" variant="text" onPress={onClose} />}
    </ScrollView>
  );
}

export function DevPanel(props: DevPanelProps): ReactElement {
  return (
    <ThemeProvider scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <PanelContent {...props} />
    </ThemeProvider>
  );
}
