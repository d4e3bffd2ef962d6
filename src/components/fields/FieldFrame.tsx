import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../display/AppText';
import { Column } from '../layout/Flex';

export type FieldProps = { label: string; error?: string; hint?: string };

/** Places `label` above a control, and `error` or else `hint` below it. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="metadata" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
