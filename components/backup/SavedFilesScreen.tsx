import type { ReactElement } from 'react';
import {
  Button,
  Icon,
  ListCard,
  Row,
  Screen,
  spacing,
  StateView,
  Text,
  useGoBack,
} from '../../design-system';

interface SavedFilesScreenProps {
  title: string;
  heading: string;
  message: string;
  fileNames: readonly string[];
}

export function SavedFilesScreen({
  title,
  heading,
  message,
  fileNames,
}: SavedFilesScreenProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title={title} footer={<Button label="Done" onPress={goBack} />}>
      <StateView icon="check" title={heading} message={message} />
      <ListCard>
        {fileNames.map((fileName) => (
          <Row key={fileName} gap="md" style={{ paddingVertical: spacing.md }}>
            <Icon name="file-outline" size={20} color="action" />
            <Text variant="caption" color="secondary" style={{ flex: 1 }}>
              {fileName}
            </Text>
          </Row>
        ))}
      </ListCard>
    </Screen>
  );
}
