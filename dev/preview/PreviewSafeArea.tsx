import type { PropsWithChildren, ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CLASSIC_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the insets of an iPhone of the window's size, and draws its system bars. */
export function PreviewSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;
  const systemBars = (
    <div aria-hidden>
      <div className="system-bar status-bar" style={{ height: insets.top }} />
      {insets.bottom > 0 && <div className="system-bar home-indicator" />}
    </div>
  );

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        {createPortal(systemBars, document.body)}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
