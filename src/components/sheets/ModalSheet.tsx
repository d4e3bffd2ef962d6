import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { CircleButton } from '../controls/CircleButton';
import { TitleBlock } from '../display/TitleBlock';
import { ToastHost } from '../feedback/ToastHost';
import { Row } from '../layout/Flex';
import { KeyboardSafeView } from '../scaffolds/KeyboardSafeView';
import { useBottomPadding } from '../scaffolds/useBottomPadding';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { useSheetMotion } from './useSheetMotion';
import { useSheetStyles } from './useSheetStyles';

type ContentProps = SheetBodyProps & {
  title: string;
  subtitle?: string;
  leading?: ReactElement;
  onClose: () => void;
};

/** iOS presents one modal per parent: to open a sheet from a sheet, nest it in the children. */
export function ModalSheet({
  visible,
  ...contentProps
}: ContentProps & { visible: boolean }): ReactElement {
  const { title, onClose } = contentProps;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {/* The modal covers the tab bar, so its content needs the home indicator padding. */}
        <BottomTabBarHeightContext value={undefined}>
          <SheetContent {...contentProps} />
        </BottomTabBarHeightContext>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetContent({
  title,
  subtitle,
  leading,
  onClose,
  ...bodyProps
}: ContentProps): ReactElement {
  const sheetStyles = useSheetStyles();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { dragGesture, motionStyle } = useSheetMotion(onClose);
  return (
    <KeyboardSafeView style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          sheetStyles.sheet,
          bodyProps.scrollable === false && styles.tallSheet,
          { paddingBottom },
          motionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={sheetStyles.handle} />
            <Row style={styles.header}>
              {leading}
              <TitleBlock
                variant="sheetTitle"
                title={title}
                subtitle={subtitle}
                numberOfLines={3}
              />
              <CircleButton
                icon="x"
                variant="neutral"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <SheetBody {...bodyProps} />
      </Animated.View>
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.backdrop },
  tallSheet: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
