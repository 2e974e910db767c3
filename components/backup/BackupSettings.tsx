import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ListCard, ListRow, Section, Tile } from '../../design-system';
import { useLastBackupText } from '../../hooks/backup/useLastBackupText';

export function BackupSettings(): ReactElement {
  const router = useRouter();
  const lastBackupText = useLastBackupText();
  return (
    <Section
      title="Backup"
      footnote="Your diary is left out of your phone’s cloud backup. A backup file is the only way to move it to a new phone."
    >
      <ListCard>
        <ListRow
          title="Save a backup"
          subtitle={lastBackupText ? `Last backup: ${lastBackupText}` : 'No backup yet'}
          leading={<Tile icon="tray-arrow-down" />}
          hasChevron
          onPress={() => router.push('/backup')}
        />
        <ListRow
          title="Restore a backup"
          subtitle="Replaces the diary on this phone"
          leading={<Tile icon="backup-restore" />}
          hasChevron
          onPress={() => router.push('/restore')}
        />
        <ListRow
          title="Export for a spreadsheet"
          subtitle="Meals, symptoms and daily totals"
          leading={<Tile icon="table-large" />}
          hasChevron
          onPress={() => router.push('/export')}
        />
      </ListCard>
    </Section>
  );
}
