// Writes the phone's map markers to assets/markers: npx tsx dev/markers/renderMarkers.ts
import sharp from 'sharp';

import { createMarkerSvg } from './markerSvg';

const SVG_DENSITY = 72;
const PIXEL_RATIOS = [1, 2, 3];
const PICKUP_HUES = ['violet', 'blue', 'orange', 'green', 'teal'] as const;
const FIXED_COLOR_KINDS = ['drop', 'car', 'ownCar', 'courier', 'ownCourier'] as const;

async function writeImages(name: string, svg: string): Promise<void> {
  for (const pixelRatio of PIXEL_RATIOS) {
    const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
    await sharp(Buffer.from(svg), { density: SVG_DENSITY * pixelRatio })
      .png({ palette: true })
      .toFile(`assets/markers/${name}${suffix}.png`);
  }
}

void Promise.all([
  ...PICKUP_HUES.map((hue) => writeImages(`${hue}Pickup`, createMarkerSvg('pickup', hue))),
  ...FIXED_COLOR_KINDS.map((kind) => writeImages(kind, createMarkerSvg(kind, 'violet'))),
]);
