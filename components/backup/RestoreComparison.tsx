import type { ReactElement } from 'react';
import { Button, Callout, ListCard, ListRow, Screen, Tile } from '../../design-system';
import type { DiarySummary } from '../../domain/backup/summary';
import { formatFullDate } from '../../domain/calendar';
import { formatTime, getCalendarDate } from '../../domain/timestamp';
import { useDiarySummaryQuery } from '../../hooks/backup/useBackup';
import type { PickedBackup } from '../../hooks/backup/useRestore';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../providers/services';
import { QueryView } from '../shared/QueryView';
import { SummaryTable } from './SummaryTable';

interface RestoreComparisonProps {
  title: string;
  backup: PickedBackup;
  onRestore: () => void;
  onPickAnother: () => void;
}

function describeLoss(backup: DiarySummary, current: DiarySummary): string {
  if (current.entryRange && !backup.entryRange) {
    return 'This backup has no meals or symptoms. Restoring it removes all of those on this phone.';
  }
  if (current.entryRange && backup.entryRange && current.entryRange.endDate > backup.entryRange.endDate) {
    return `This phone has entries after ${formatFullDate(backup.entryRange.endDate)}. They are not in the backup, and will be removed.`;
  }
  return 'The two diaries are not merged. Anything that is only on this phone will be removed.';
}

/** Shows a valid backup beside the current diary, and asks before one replaces the other. */
export function RestoreComparison({
  title,
  backup,
  onRestore,
  onPickAnother,
}: RestoreComparisonProps): ReactElement {
  const { alerts } = useServices();
  const summaryQuery = useDiarySummaryQuery();
  const isFirstRun = useSettings().disclaimerAcceptedAt === null;

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Replace the diary on this phone?',
      message:
        'Its entries, photos and settings will be replaced by those in the backup. This cannot be undone.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) onRestore();
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <Button
            label="Restore this backup"
            isDisabled={!summaryQuery.isSuccess}
            onPress={isFirstRun ? onRestore : confirmRestore}
          />
          <Button label="Choose another file" variant="text" onPress={onPickAnother} />
        </>
      }
    >
      <ListCard>
        <ListRow
          title={`Saved ${formatFullDate(getCalendarDate(backup.createdAt))}, ${formatTime(backup.createdAt)}`}
          subtitle={backup.file.name}
          subtitleLineCount={2}
          leading={<Tile icon="file-check-outline" color="action" />}
        />
      </ListCard>
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            {!isFirstRun && (
              <Callout
                tone="neutral"
                icon="information-outline"
                message={describeLoss(backup.summary, summary)}
              />
            )}
            <SummaryTable
              columns={[
                { title: 'Backup', summary: backup.summary },
                { title: 'This phone', summary },
              ]}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
