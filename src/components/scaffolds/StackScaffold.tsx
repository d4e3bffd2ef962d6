import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout/Flex';
import { BackHeader, type BackHeaderProps } from './BackHeader';
import { FooterBar } from './FooterBar';
import { KeyboardSafeView } from './KeyboardSafeView';

type Props = BackHeaderProps & { footer?: ReactNode; children: ReactNode };

export function StackScaffold({ footer, children, ...headerProps }: Props): ReactElement {
  return (
    <KeyboardSafeView>
      <BackHeader {...headerProps} />
      <Column flex gap="none">
        {children}
      </Column>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </KeyboardSafeView>
  );
}
