import type { MarkerKind } from '../../src/services/mapAdapter';
import { mapColors } from '../../src/theme/mapColors';
import { hues, type Hue } from '../../src/theme/palette';

// Every marker has a light outline, so one drawing serves the light and the dark map.
const { routeCasing: outline, vehicle: body, vehicleGlass: glass } = mapColors.light;

function drawPickup(color: string): string {
  return `
    <circle r="10" fill="${color}" stroke="${outline}" stroke-width="2.5" filter="url(#shadow)"/>
    <circle r="3.5" fill="${outline}"/>`;
}

function drawDrop(): string {
  return `
    <rect x="-10" y="-10" width="20" height="20" rx="6" fill="${body}" stroke="${outline}" stroke-width="2.5" filter="url(#shadow)"/>
    <rect x="-3" y="-3" width="6" height="6" rx="1" fill="${outline}"/>`;
}

function drawCar(color: string): string {
  return `
    <rect x="-12.5" y="-7.5" width="25" height="4" rx="2" fill="${color}" stroke="${outline}"/>
    <rect x="-10" y="-19" width="20" height="38" rx="8" fill="${color}" stroke="${outline}" stroke-width="1.6" filter="url(#shadow)"/>
    <path d="M-6.8-8.6Q0-12.4 6.8-8.6L5.4-3Q0-4.6-5.4-3ZM-5.4 8.6Q0 9.8 5.4 8.6L6.2 12.8Q0 15.2-6.2 12.8Z" fill="${glass}"/>
    <path d="M-7.2-2V7M7.2-2V7" stroke="${glass}" stroke-linecap="round" opacity=".7"/>
    <path d="M-6.4-14.8L-4-16.2M6.4-14.8L4-16.2" stroke="${outline}" stroke-width="1.5" stroke-linecap="round"/>`;
}

function drawCourier(color: string): string {
  return `
    <circle r="22" fill="${color}" opacity=".16"/>
    <circle r="15" fill="${color}" stroke="${outline}" stroke-width="2.5" filter="url(#shadow)"/>
    <path d="M0-8L6 6L0 3L-6 6Z" fill="${outline}" stroke="${outline}" stroke-width="1.5" stroke-linejoin="round"/>`;
}

/** Returns a square SVG document. Vehicles point north; `hue` colors the pickup only. */
export function createMarkerSvg(kind: MarkerKind, hue: Hue): string {
  const ownColor = hues.light.green.solid;
  const shapes: Record<MarkerKind, string> = {
    pickup: drawPickup(hues.light[hue].solid),
    drop: drawDrop(),
    car: drawCar(body),
    ownCar: drawCar(ownColor),
    courier: drawCourier(body),
    ownCourier: drawCourier(ownColor),
  };
  return `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="-24 -24 48 48">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="0" dy="0" stdDeviation="1.6" flood-opacity=".35"/>
    </filter>${shapes[kind]}
  </svg>`;
}
