import type { ReactElement } from 'react';

import { ErrorView, ScrollContent, SkeletonRows, StackScaffold } from '../../components';

type Props = { title: string; query: { isError: boolean; refetch: () => unknown } };

/** Replaces an edit form until `query` has loaded its record. */
export function PendingForm({ title, query }: Props): ReactElement {
  return (
    <StackScaffold title={title}>
      <ScrollContent>
        {query.isError ? <ErrorView onRetry={query.refetch} /> : <SkeletonRows />}
      </ScrollContent>
    </StackScaffold>
  );
}
