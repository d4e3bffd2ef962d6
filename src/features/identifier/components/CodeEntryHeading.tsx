import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Column, IllustrationHalo } from '../../../components';
import { t } from '../../../i18n';
import type { CodeRequest } from '../../../redux/api';
import { formatIdentifier, getSignInMethod } from '../identifier';

const methodIllustrations = { phone: 'phone', email: 'envelope' } as const;

type Props = { identifier: CodeRequest; isLocked: boolean };

export function CodeEntryHeading({ identifier, isLocked }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const method = getSignInMethod(identifier);
  return (
    <Column gap="sm">
      <Column align="center">
        <IllustrationHalo
          name={isLocked ? 'lock' : methodIllustrations[method]}
          tone={isLocked ? 'danger' : 'accent'}
          size={height * 0.14}
        />
      </Column>
      <AppText variant="sheetTitle" align="center" aria-live="polite">
        {t(isLocked ? 'auth.code.lockedTitle' : `auth.code.${method}Heading`)}
      </AppText>
      <Column gap="none">
        <AppText color="textMuted" align="center">
          {t(isLocked ? 'auth.code.lockedMessage' : 'auth.code.sentTo')}
        </AppText>
        <AppText variant="row" align="center">
          {formatIdentifier(identifier)}
        </AppText>
      </Column>
    </Column>
  );
}
