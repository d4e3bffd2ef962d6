import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '../../../components';
import { createThemedStyles } from '../../../theme';

type Props = { label: string; children: ReactNode };

/** Covers the app, including an open sheet, and closes the keyboard. */
export function TopmostLayer({ label, children }: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View style={styles.layer}>
      {children}
      <ToastHost />
    </View>
  );

  // iOS cannot present a Modal while a sibling Modal is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} animationType="fade" statusBarTranslucent navigationBarTranslucent>
      {content}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { flex: 1, backgroundColor: colors.background },
}));
