import type { ComponentProps, ReactElement } from 'react';
import { Button, StateView, useGoBack } from '../../design-system';

type MissingRecordViewProps = Pick<ComponentProps<typeof StateView>, 'icon' | 'title' | 'message'>;

/** For a route whose parameter identifies no record. */
export function MissingRecordView(props: MissingRecordViewProps): ReactElement {
  const goBack = useGoBack();
  return (
    <StateView {...props}>
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </StateView>
  );
}
