import type { ReactElement } from 'react';
import { Button, ListCard, ListRow, Screen, spacing, Text, Tile } from '../../design-system';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useServices } from '../../providers/services';
import type { StateAction } from './CaptureStateScreen';

interface PhotoNoticeScreenProps {
  screenTitle: string;
  alternative: StateAction;
  onAccept: () => void;
}

/** Shown before the first upload. */
export function PhotoNoticeScreen({
  screenTitle,
  alternative,
  onAccept,
}: PhotoNoticeScreenProps): ReactElement {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();

  function acceptNotice(): void {
    updateSettings.mutate({ photoUploadAcceptedAt: clock.getNow().getTime() });
    onAccept();
  }

  const footer = (
    <>
      <Button label="Continue" onPress={acceptNotice} />
      <Button variant="text" {...alternative} />
    </>
  );

  return (
    <Screen title={screenTitle} footer={footer}>
      <Text role="heading" variant="heading" style={{ marginTop: spacing.sm }}>
        Before your first photo
      </Text>
      <ListCard>
        <ListRow
          leading={<Tile icon="cloud-upload-outline" color="action" />}
          title="Only the photo is sent"
          subtitle="A smaller copy, without its location, goes to the Sixleaf server to find the foods."
        />
        <ListRow
          leading={<Tile icon="lock-outline" color="action" />}
          title="Nothing is kept there"
          subtitle="It stays on this phone only if you choose to keep it."
        />
        <ListRow
          leading={<Tile icon="playlist-check" color="action" />}
          title="You check the result"
          subtitle="Foods and amounts are suggestions. A photo cannot show onion or garlic in a sauce."
        />
      </ListCard>
    </Screen>
  );
}
