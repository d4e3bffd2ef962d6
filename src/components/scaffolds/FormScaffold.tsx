import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { Column } from '../layout/Flex';
import { BackHeader, type BackHeaderProps } from './BackHeader';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { FooterBar } from './FooterBar';
import { ScrollContent } from './ScrollContent';
import { useBottomPadding } from './useBottomPadding';

type Props = BackHeaderProps & {
  submitLabel: string;
  onSubmit: () => unknown;
  /** While true, the screen can close without the discard confirmation. */
  isSubmitting: boolean;
  isDirty?: boolean;
  submitDisabled?: boolean;
  /** Content above the submit button. */
  footer?: ReactNode;
  children: ReactNode;
};

export function FormScaffold({
  submitLabel,
  onSubmit,
  isSubmitting,
  isDirty = false,
  submitDisabled,
  footer,
  children,
  ...headerProps
}: Props): ReactElement {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState<number>();
  return (
    <Column flex gap="none">
      <BackHeader {...headerProps} />
      <ScrollContent gap="lg" footerHeight={footerHeight}>
        {children}
      </ScrollContent>
      <KeyboardStickyView offset={{ opened: bottomPadding - spacing.lg }}>
        <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
          <Button
            requiresConnection
            label={submitLabel}
            onPress={onSubmit}
            busy={isSubmitting}
            disabled={submitDisabled}
          />
        </FooterBar>
      </KeyboardStickyView>
      <DiscardChangesGuard enabled={isDirty && !isSubmitting} />
    </Column>
  );
}
