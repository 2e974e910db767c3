import type { ReactElement } from 'react';
import { Button, Card, Screen, StateView, Text, useGoBack } from '../../design-system';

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
      <StateView icon="check" title={heading} message={message}>
        <Card gap="sm">
          {fileNames.map((fileName) => (
            <Text key={fileName} variant="caption" color="secondary" align="center">
              {fileName}
            </Text>
          ))}
        </Card>
      </StateView>
    </Screen>
  );
}
