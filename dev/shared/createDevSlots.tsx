import type { Slots } from '../../src/services/SlotsContext';
import { DevPanel, type DevPanelProps } from './DevPanel';
import { SentCodeNotice } from './SentCodeNotice';
import { TestLogins } from './TestLogins';

export function createDevSlots(panelProps: DevPanelProps): Slots {
  return {
    WelcomeSlot: TestLogins,
    CodeSlot: SentCodeNotice,
    OverlaySlot: () => <DevPanel {...panelProps} />,
  };
}
