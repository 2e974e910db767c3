import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Button, LoadingView, StateView } from '../../design-system';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of a diary query, or its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  if (query.isError) {
    return (
      <StateView
        icon="alert-circle-outline"
        title="This could not be loaded"
        message="Your diary has not been changed."
      >
        <Button label="Try again" variant="secondary" onPress={query.refetch} />
      </StateView>
    );
  }
  return query.isPending ? <LoadingView /> : <>{children(query.data)}</>;
}
