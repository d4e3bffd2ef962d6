import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { spacing } from '../../theme';
import { ToastCard, type ToastContent } from './ToastCard';

const VISIBILITY_MS = 4000;
const RETRY_VISIBILITY_MS = 10_000;

const toastConfig: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

let latestContent: ToastContent | undefined;

export function showToast(content: ToastContent): void {
  latestContent = content;
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.onRetry ? RETRY_VISIBILITY_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

/**
 * Displays toasts. A modal covers the root host, so it mounts its own, and the last one mounted
 * receives the toast. A host that unmounts passes its visible toast to the previous host.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isShowingRef = useRef(false);

  useEffect(
    () => () => {
      if (isShowingRef.current && latestContent) showToast(latestContent);
    },
    [],
  );

  return (
    <Toast
      type="card"
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      onShow={() => (isShowingRef.current = true)}
      onHide={() => (isShowingRef.current = false)}
    />
  );
}
