import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Callout, Screen, TextCard, TextField } from '../../design-system';
import { isDiskFullError } from '../../domain/storage-errors';
import { useDeleteAllData } from '../../hooks/backup/useDeleteAllData';
import { useLastBackupText } from '../../hooks/backup/useLastBackupText';

const CONFIRMATION_WORD = 'DELETE';

const DELETED_DATA = [
  'Meals, photos and symptoms',
  'Phases, challenges and tolerance notes',
  'Your own foods, saved meals and scanned products',
  'Settings, reminders and Sixleaf’s copy of your Health values',
];

function describeDeletionError(error: Error): string {
  const nextStep = isDiskFullError(error)
    ? 'Your phone’s storage is full. Free up some space, then try again.'
    : 'Please try again.';
  return `Your diary was not deleted. ${nextStep}`;
}

export function DeleteAllScreen(): ReactElement {
  const router = useRouter();
  const lastBackupText = useLastBackupText();
  const { mutate: deleteAllData, isPending, error } = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen
      title="Delete all data"
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            error={error ? describeDeletionError(error) : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Button
            label="Delete everything"
            variant="destructive"
            isDisabled={!isConfirmed}
            isLoading={isPending}
            onPress={deleteAllData}
          />
        </>
      }
    >
      <TextCard
        title="This cannot be undone"
        paragraphs={['Sixleaf will start again as if newly installed. This removes:']}
        bullets={DELETED_DATA}
      />
      <Callout
        icon="tray-arrow-down"
        title={lastBackupText ? `Last backup: ${lastBackupText}` : 'No backup yet'}
        message="Backups and spreadsheet files that you have saved are not deleted."
        actions={[{ label: 'Save a backup first', onPress: () => router.push('/backup') }]}
      />
    </Screen>
  );
}
