import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ListCard, ListRow, Screen, StateView, Text, Tile } from '../../design-system';
import { describeRestoreError, MAX_BACKUP_GB } from '../../domain/backup/backup-error';
import { formatCount } from '../../domain/format';
import { usePickBackup, useRestoreBackup } from '../../hooks/backup/useRestore';
import { ProgressScreen } from './ProgressScreen';
import { RestoreComparison } from './RestoreComparison';

const TITLE = 'Restore';

const STEPS = [
  { title: 'Choose your backup file', subtitle: `It can have any name, and be up to ${MAX_BACKUP_GB} GB` },
  {
    title: 'See what it holds',
    subtitle: 'Sixleaf checks the whole file and shows it beside this phone’s diary',
  },
  { title: 'Restore it', subtitle: 'Nothing changes until you say so' },
];

function RestoreIntroduction(): ReactElement {
  return (
    <>
      <StateView
        icon="backup-restore"
        title="Bring your diary back"
        message="Use the file from “Save a backup”, made on this phone or your previous one."
      />
      <ListCard>
        {STEPS.map((step, index) => (
          <ListRow key={step.title} {...step} leading={<Tile text={String(index + 1)} color="action" />} />
        ))}
      </ListCard>
    </>
  );
}

export function RestoreScreen(): ReactElement {
  const router = useRouter();
  const pickTask = usePickBackup();
  const restoreTask = useRestoreBackup();
  const backup = pickTask.mutation.data;

  function pickFile(): void {
    restoreTask.mutation.reset();
    pickTask.mutation.mutate();
  }

  if (pickTask.percent !== null) {
    return (
      <ProgressScreen
        title={TITLE}
        label="Checking the file"
        percent={pickTask.percent}
        onCancel={pickTask.cancelTask}
      />
    );
  }
  if (restoreTask.percent !== null) {
    return (
      <ProgressScreen
        title={TITLE}
        label="Restoring your diary"
        percent={restoreTask.percent}
        onCancel={restoreTask.cancelTask}
      />
    );
  }
  if (restoreTask.mutation.data) {
    const { mealCount, symptomCount } = restoreTask.mutation.data.summary;
    return (
      <Screen title={TITLE} footer={<Button label="Open your diary" onPress={() => router.dismissTo('/')} />}>
        <StateView
          icon="check"
          title="Backup restored"
          message={`${formatCount(mealCount, 'meal')} and ${formatCount(symptomCount, 'symptom')} are on this phone. On a new phone, check Health and reminders in Settings.`}
        />
      </Screen>
    );
  }

  const error = restoreTask.mutation.error ?? pickTask.mutation.error;
  if (error) {
    return (
      <Screen title={TITLE} footer={<Button label="Choose a file" onPress={pickFile} />}>
        <StateView icon="file-alert-outline" {...describeRestoreError(error)}>
          <Text variant="captionStrong" align="center">
            The diary on this phone has not changed.
          </Text>
        </StateView>
      </Screen>
    );
  }
  if (backup) {
    return (
      <RestoreComparison
        title={TITLE}
        backup={backup}
        onRestore={() => restoreTask.mutation.mutate(backup)}
        onPickAnother={pickFile}
      />
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Choose a file" isLoading={pickTask.mutation.isPending} onPress={pickFile} />}
    >
      <RestoreIntroduction />
    </Screen>
  );
}
