import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Column } from '../layout/Flex';
import { useSheetStyles } from './useSheetStyles';

export type SheetBodyProps = {
  /** Stays visible below the scrolling children. */
  footer?: ReactNode;
  /** False for children that contain their own list: they fill the sheet, without padding. */
  scrollable?: boolean;
  children?: ReactNode;
};

export function SheetBody({ footer, scrollable = true, children }: SheetBodyProps): ReactElement {
  const styles = useSheetStyles();
  return (
    <>
      {scrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <Column flex gap="none">
          {children}
        </Column>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}
