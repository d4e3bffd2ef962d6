import { point, type Point } from 'leaflet';

import type { Basemap } from './basemap';

/** `center` is in Web Mercator pixels at the label's zoom; `angle` is in radians. */
export type StreetLabel = { text: string; center: Point; angle: number };

const MIN_LABEL_ZOOM = 16;
const CHARACTER_WIDTH = 6;
const COLLISION_CELL_SIZE = 28;

const labelsByZoom = new Map<number, StreetLabel[]>();

/** Returns a label for the first segment of `path` that is longer than `text`. */
function createLabel(text: string, path: Point[], scale: number): StreetLabel | undefined {
  for (const [index, start] of path.entries()) {
    const end = path[index + 1];
    if (end && start.distanceTo(end) * scale > text.length * CHARACTER_WIDTH) {
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      return { text, angle, center: start.add(end).multiplyBy(scale / 2) };
    }
  }
  return undefined;
}

function getCoveredCells({ text, center, angle }: StreetLabel): string[] {
  const step = point(Math.cos(angle), Math.sin(angle)).multiplyBy(CHARACTER_WIDTH);
  const paddedLength = text.length + 8;
  return Array.from({ length: paddedLength }, (_, index) => {
    const position = center.add(step.multiplyBy(index - paddedLength / 2));
    return position.divideBy(COLLISION_CELL_SIZE).floor().toString();
  });
}

function layOutLabels({ features }: Basemap, zoom: number): StreetLabel[] {
  const occupiedCells = new Set<string>();
  const labels: StreetLabel[] = [];
  for (const { layer, name, paths } of features) {
    const label = name && layer.startsWith('road') && createLabel(name, paths[0] ?? [], 2 ** zoom);
    if (!label) continue;
    const cells = getCoveredCells(label);
    if (cells.some((cell) => occupiedCells.has(cell))) continue;
    cells.forEach((cell) => occupiedCells.add(cell));
    labels.push(label);
  }
  return labels;
}

/** Labels are laid out for the whole city, so that adjacent tiles draw the same ones. */
export function getStreetLabels(basemap: Basemap, zoom: number): StreetLabel[] {
  if (zoom < MIN_LABEL_ZOOM) return [];
  const labels = labelsByZoom.get(zoom) ?? layOutLabels(basemap, zoom);
  labelsByZoom.set(zoom, labels);
  return labels;
}
