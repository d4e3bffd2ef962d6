import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Column, IllustrationHalo } from '../../../components';
import { t } from '../../../i18n';
import type { CodeRequest } from '../../../redux/api';
import { formatIdentifier, getSignInMethod } from '../identifier';

const methodIllustrations = { phone: 'phone', email: 'envelope' } as const;

export function CodeEntryHeading({ identifier }: { identifier: CodeRequest }): ReactElement {
  const { height } = useWindowDimensions();
  const method = getSignInMethod(identifier);
  return (
    <Column gap="sm">
      <Column align="center">
        <IllustrationHalo name={methodIllustrations[method]} size={height * 0.14} />
      </Column>
      <AppText variant="sheetTitle" align="center">
        {t(`auth.code.${method}Heading`)}
      </AppText>
      <Column gap="none">
        <AppText color="textMuted" align="center">
          {t('auth.code.sentTo')}
        </AppText>
        <AppText variant="row" align="center">
          {formatIdentifier(identifier)}
        </AppText>
      </Column>
    </Column>
  );
}
