import type { ReactElement } from 'react';

import { AppText, Surface } from '../../../components';
import { t } from '../../../i18n';

export function NoteQuote({ note }: { note?: string }): ReactElement | null {
  if (!note) return null;
  return (
    <Surface variant="muted" padding="md">
      <AppText>{t('job.quote', { text: note })}</AppText>
    </Surface>
  );
}
