const HORIZONTAL_PADDING = 64;
const MAX_VERTICAL_PADDING = 44;
const MIN_BOUNDS_HEIGHT = 32;

type BoundsPadding = { horizontal: number; vertical: number };

/**
 * Returns the distance in whole points between fitted bounds and the edges of the visible area.
 * The vertical padding shrinks when `visibleHeight` would leave no room for the bounds.
 */
export function calculateBoundsPadding(visibleHeight: number): BoundsPadding {
  const spareHeight = Math.max(0, visibleHeight - MIN_BOUNDS_HEIGHT);
  return {
    horizontal: HORIZONTAL_PADDING,
    vertical: Math.min(MAX_VERTICAL_PADDING, Math.floor(spareHeight / 2)),
  };
}
