import type { Coords } from 'leaflet';

import { typography, type Theme } from '../../../src/theme';
import type { Basemap, BasemapFeature, LayerName } from './basemap';
import { getStreetLabels, type StreetLabel } from './streetLabels';

export const TILE_SIZE = 256;

/** Pixels around a tile in which a road's stroke can still reach into it. */
const TILE_BUFFER = 32;

type MapColors = Theme['map'];

const AREA_LAYERS = ['land', 'park', 'beach', 'water'] as const;

/** `width` is in pixels at zoom 15. */
const ROAD_LAYERS = [
  { layer: 'road_minor', color: 'roadMinor', width: 2.8 },
  { layer: 'road_medium', color: 'roadMedium', width: 4.4 },
  { layer: 'road_major', color: 'roadMajor', width: 7 },
] as const;

function findFeatures({ features, index }: Basemap, tile: Coords): BasemapFeature[] {
  const scale = 2 ** tile.z;
  const min = tile.multiplyBy(TILE_SIZE).subtract([TILE_BUFFER, TILE_BUFFER]).divideBy(scale);
  const size = (TILE_SIZE + 2 * TILE_BUFFER) / scale;
  return index
    .search(min.x, min.y, min.x + size, min.y + size)
    .flatMap((featureIndex) => features[featureIndex] ?? []);
}

function createPath(features: BasemapFeature[], layer: LayerName, tile: Coords): Path2D {
  const scale = 2 ** tile.z;
  const canvasPath = new Path2D();
  for (const path of features.flatMap((feature) =>
    feature.layer === layer ? feature.paths : [],
  )) {
    path.forEach(({ x, y }, index) => {
      const command = index === 0 ? 'moveTo' : 'lineTo';
      canvasPath[command](x * scale - tile.x * TILE_SIZE, y * scale - tile.y * TILE_SIZE);
    });
  }
  return canvasPath;
}

function drawLabels(
  context: CanvasRenderingContext2D,
  labels: StreetLabel[],
  tile: Coords,
  colors: MapColors,
): void {
  context.font = `10px "${typography.caption.fontFamily}"`;
  context.textRendering = 'geometricPrecision';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = colors.label;
  context.strokeStyle = colors.roadMinor;
  context.lineWidth = 3;
  for (const { text, center, angle } of labels) {
    const position = center.subtract(tile.multiplyBy(TILE_SIZE));
    if (position.distanceTo([TILE_SIZE / 2, TILE_SIZE / 2]) > 1.5 * TILE_SIZE) continue;
    context.save();
    context.translate(position.x, position.y);
    context.rotate(angle);
    context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }
}

export function drawTile(
  context: CanvasRenderingContext2D,
  basemap: Basemap,
  tile: Coords,
  colors: MapColors,
): void {
  const features = findFeatures(basemap, tile);
  context.fillStyle = colors.water;
  context.fillRect(0, 0, TILE_SIZE + TILE_BUFFER, TILE_SIZE + TILE_BUFFER);
  for (const layer of AREA_LAYERS) {
    context.fillStyle = colors[layer];
    context.fill(createPath(features, layer, tile));
  }

  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const { layer, color, width } of ROAD_LAYERS) {
    context.strokeStyle = colors[color];
    context.lineWidth = width * 1.6 ** (tile.z - 15);
    context.stroke(createPath(features, layer, tile));
  }
  drawLabels(context, getStreetLabels(basemap, tile.z), tile, colors);
}
