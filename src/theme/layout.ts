export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, control: 12, card: 16, tile: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Height of buttons and fields. */
export const CONTROL_HEIGHT = 54;
