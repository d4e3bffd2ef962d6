import { useState } from 'react';

import { useGetPinAddressQuery, type PinAddress, type Point } from '../../redux/api';

/** About 3 m: fitting the camera reports a center that differs from its target by less. */
const MIN_MOVE_DEGREES = 0.00003;

type Pin = {
  position: Point;
  address: PinAddress | undefined;
  isError: boolean;
  movePin: (position: Point) => void;
};

/** Tracks a pin that stays at `start` until it is moved, and looks up its address. */
export function usePinAddress(start: Point): Pin {
  const [movedPosition, setMovedPosition] = useState<Point>();
  const position = movedPosition ?? { lat: start.lat, lng: start.lng };
  const { currentData: address, isError } = useGetPinAddressQuery(position);

  function movePin(center: Point): void {
    const isAtStart = Math.hypot(center.lat - start.lat, center.lng - start.lng) < MIN_MOVE_DEGREES;
    setMovedPosition(isAtStart ? undefined : center);
  }

  return { position, address, isError, movePin };
}
