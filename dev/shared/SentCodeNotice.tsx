import type { ReactElement } from 'react';

import { Notice } from '../../src/components';
import type { CodeSlotProps } from '../../src/services/SlotsContext';
import { devApi } from './devApi';

/** Polling picks up the new code after a resend. */
const POLLING_INTERVAL_MS = 2000;

export function SentCodeNotice({ identifier, onFill }: CodeSlotProps): ReactElement | null {
  const { data } = devApi.useGetSentCodeQuery(identifier, { pollingInterval: POLLING_INTERVAL_MS });

  if (!data) {
    return null;
  }
  return (
    <Notice
      icon="tool"
      title={`Your code is ${data.code}`}
      message="The dev server sends no real messages."
      action={{ label: 'Use this code', onPress: () => onFill(data.code) }}
    />
  );
}
