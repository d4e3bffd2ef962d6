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

  // The layer takes the initial keyboard focus, so that a key press cannot trigger a button.
  const content = (
    <View tabIndex={-1} style={styles.layer}>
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
  layer: { flex: 1, outlineWidth: 0, backgroundColor: colors.background },
}));
