import type { ReactElement } from 'react';
import { Button, StateView, useGoBack } from '../../design-system';

/** For a link whose challenge or subgroup does not exist. */
export function MissingRecordView({ title }: { title: string }): ReactElement {
  const goBack = useGoBack();
  return (
    <StateView icon="flag-outline" title={title}>
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </StateView>
  );
}
