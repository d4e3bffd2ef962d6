import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

import type { Theme } from '../../../src/theme';
import { loadBasemap } from './basemap';
import { drawTile, TILE_SIZE } from './drawTile';

// Tiles overlap by one pixel, which hides the seams at fractional zoom levels.
const CANVAS_SIZE = TILE_SIZE + 1;

export class BasemapLayer extends GridLayer {
  constructor(private readonly colors: Theme['map']) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false, updateWhenZooming: false });
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = CANVAS_SIZE * devicePixelRatio;
    canvas.style.minWidth = canvas.style.minHeight = `${CANVAS_SIZE}px`;
    const context = canvas.getContext('2d');
    if (!context) throw new Error('canvas.getContext("2d") returned null');
    context.scale(devicePixelRatio, devicePixelRatio);

    loadBasemap().then((basemap) => {
      drawTile(context, basemap, tile, this.colors);
      done(undefined, canvas);
    }, done);
    return canvas;
  }
}
