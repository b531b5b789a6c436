import type { ReactElement } from 'react';
import type { RefreshedQuery } from '../hooks/useRefreshedQuery';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { ScrollScreen } from './ScrollScreen';

interface QueryFallbackProps {
  title: string;
  query: RefreshedQuery<unknown>;
}

/** The screen that is shown while `query` has no value: a spinner, or the failure with a retry. */
export function QueryFallback({ title, query }: QueryFallbackProps): ReactElement {
  return (
    <ScrollScreen title={title}>
      {query.hasFailed ? (
        <Notice
          tone="error"
          title="Couldn’t load this page"
          message="Your widgets and designs are not affected."
          actions={[{ label: 'Try again', onPress: query.reload }]}
        />
      ) : (
        <LoadingState />
      )}
    </ScrollScreen>
  );
}
