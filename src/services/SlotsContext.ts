import { createContext, useContext, type ComponentType } from 'react';

export type CodeSlotProps = {
  /** The phone number or e-mail address that the code was sent to. */
  identifier: string;
  onFill: (code: string) => void;
};

/** Optional components that an entry adds to the app. */
export type Slots = {
  /** Rendered below the sign-in form. */
  WelcomeSlot?: ComponentType;
  /** Rendered below the code boxes. */
  CodeSlot?: ComponentType<CodeSlotProps>;
  /** Rendered above every signed-in screen. */
  OverlaySlot?: ComponentType;
};

export const SlotsContext = createContext<Slots>({});

export function useSlots(): Slots {
  return useContext(SlotsContext);
}
