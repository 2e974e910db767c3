import type { ReactElement } from 'react';
import { Button, Callout, Card, Screen, Section, SectionHeader, Text } from '../../design-system';
import { useDiarySummaryQuery, useSaveBackup } from '../../hooks/backup/useBackup';
import { useLastBackupText } from '../../hooks/backup/useLastBackupText';
import { QueryView } from '../shared/QueryView';
import { ProgressScreen } from './ProgressScreen';
import { SavedFilesScreen } from './SavedFilesScreen';
import { SaveErrorScreen } from './SaveErrorScreen';
import { SummaryTable } from './SummaryTable';

const TITLE = 'Backup';

export function BackupScreen(): ReactElement {
  const lastBackupText = useLastBackupText();
  const summaryQuery = useDiarySummaryQuery();
  const { mutation, percent, cancelTask } = useSaveBackup();

  if (percent !== null) {
    return (
      <ProgressScreen title={TITLE} label="Saving your backup" percent={percent} onCancel={cancelTask} />
    );
  }
  if (mutation.isError) {
    return (
      <SaveErrorScreen
        title={TITLE}
        heading="The backup was not saved"
        error={mutation.error}
        onRetry={mutation.mutate}
      />
    );
  }
  if (mutation.data) {
    return (
      <SavedFilesScreen
        title={TITLE}
        heading="Backup saved"
        message="Keep a copy somewhere other than this phone, in case it is lost."
        fileNames={[mutation.data]}
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save a backup" isLoading={mutation.isPending} onPress={mutation.mutate} />}
    >
      <Card gap="xs">
        <SectionHeader title="Last backup" />
        <Text variant="display">{lastBackupText ?? 'None yet'}</Text>
        <Text variant="caption" color="secondary">
          Your diary is only on this phone. A backup is one file, saved in a folder that you choose. Sixleaf
          sends it nowhere.
        </Text>
      </Card>
      <Callout
        icon="lock-open-outline"
        message="The file has no password. Anyone who has it can read your diary, so keep it somewhere private."
      />
      <Section
        title="In the file"
        footnote="Also your phases, saved meals, scanned products, budgets and settings. Health values are never included."
      >
        <QueryView query={summaryQuery}>{(summary) => <SummaryTable columns={[{ summary }]} />}</QueryView>
      </Section>
    </Screen>
  );
}
