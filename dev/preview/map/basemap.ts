import { Asset } from 'expo-asset';
import Flatbush from 'flatbush';
import type {
  Feature,
  LineString,
  MultiLineString,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';
import { bounds, CRS, GeoJSON, type Point } from 'leaflet';

export type LayerName =
  'land' | 'park' | 'beach' | 'water' | 'road_minor' | 'road_medium' | 'road_major';

type SourceGeometry = LineString | MultiLineString | Polygon | MultiPolygon;
type SourceFeature = Feature<SourceGeometry, { layer: LayerName; name?: string }>;

/** `paths` holds lines or polygon rings in Web Mercator pixels at zoom 0. */
export type BasemapFeature = { layer: LayerName; name?: string; paths: Point[][] };

export type Basemap = { features: BasemapFeature[]; index: Flatbush };

function getPaths(geometry: SourceGeometry): Position[][] {
  switch (geometry.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return geometry.coordinates;
  }
}

function projectPosition([lng = 0, lat = 0]: Position): Point {
  return CRS.EPSG3857.latLngToPoint(GeoJSON.coordsToLatLng([lng, lat]), 0);
}

async function fetchBasemap(): Promise<Basemap> {
  const response = await fetch(Asset.fromModule(require('./basemap.geojson.gz')).uri);
  const json = response.body?.pipeThrough(new DecompressionStream('gzip'));
  const collection = (await new Response(json).json()) as { features: SourceFeature[] };

  const features = collection.features.map(({ properties, geometry }) => ({
    ...properties,
    paths: getPaths(geometry).map((path) => path.map(projectPosition)),
  }));
  const index = new Flatbush(features.length);
  for (const { paths } of features) {
    const box = bounds(paths.flat());
    const [min, max] = [box.getTopLeft(), box.getBottomRight()];
    index.add(min.x, min.y, max.x, max.y);
  }
  index.finish();
  return { features, index };
}

let basemapPromise: Promise<Basemap> | undefined;

/** Downloads and indexes the basemap on the first call; later calls share the result. */
export function loadBasemap(): Promise<Basemap> {
  return (basemapPromise ??= fetchBasemap());
}
