import type { ReactElement } from 'react';
import type { RefreshedQuery } from '../hooks/useRefreshedQuery';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

interface QueryFallbackProps {
  query: RefreshedQuery<unknown>;
}

/** What a screen shows while `query` has no value: a spinner, or the failure with a retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  if (!query.hasFailed) return <LoadingState />;

  return (
    <Notice
      tone="error"
      title="Couldn’t load this page"
      message="Your widgets and designs are not affected."
      actions={[{ label: 'Try again', onPress: query.reload }]}
    />
  );
}
