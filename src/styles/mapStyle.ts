import type {
  CircleLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import {chunk, range} from 'es-toolkit';
import outlines from '../assets/map/outlines.json';
import {colors} from './tokens';

/** Any closer, and a phone's width could fall between two grid lines. */
export const OUTLINE_MAX_ZOOM = 10;

// A packed line is [lng, lat, lng, lat, …] in hundredths of a degree.
const DEGREE = 100;
const EAST = 180 * DEGREE;
const NORTH = 80 * DEGREE;

const unpack = (line: number[]) =>
  chunk(
    line.map(value => value / DEGREE),
    2,
  );

const grid = (step: number) => [
  ...range(-EAST, EAST, step).map(lng => [lng, -NORTH, lng, NORTH]),
  ...range(-NORTH, NORTH + step, step).map(lat => [-EAST, lat, EAST, lat]),
];

const lineSource = (lines: number[][]) =>
  ({
    type: 'geojson',
    data: {type: 'MultiLineString', coordinates: lines.map(unpack)},
  }) satisfies GeoJSONSourceSpecification;

const lineLayer = (source: string, color: string, minzoom = 0) =>
  ({
    id: `${source}Lines`,
    type: 'line',
    source,
    minzoom,
    layout: {'line-join': 'round'},
    paint: {'line-color': color, 'line-width': 0.75},
  }) satisfies LineLayerSpecification;

/** Drawn wholly from bundled data: it names no glyphs, sprites or tiles to fetch. */
export const outlineMapStyle = {
  version: 8,
  sources: {
    land: {
      type: 'geojson',
      data: {
        type: 'MultiPolygon',
        coordinates: outlines.land.map(rings => rings.map(unpack)),
      },
    },
    countries: lineSource(outlines.countryBorders),
    states: lineSource(outlines.stateBorders),
    wideGrid: lineSource(grid(DEGREE)),
    fineGrid: lineSource(grid(DEGREE / 10)),
  },
  layers: [
    {
      id: 'water',
      type: 'background',
      paint: {'background-color': colors.track},
    },
    {
      id: 'land',
      type: 'fill',
      source: 'land',
      paint: {'fill-color': colors.raised},
    },
    lineLayer('wideGrid', colors.selected, 5),
    lineLayer('fineGrid', colors.selected, 8),
    lineLayer('states', colors.faint, 1),
    lineLayer('countries', colors.faint),
    lineLayer('land', colors.faint),
  ],
} satisfies StyleSpecification;

export const pinPaint = {
  'circle-radius': 8,
  'circle-color': colors.accent,
  'circle-stroke-width': 3,
  'circle-stroke-color': colors.primary,
} satisfies CircleLayerSpecification['paint'];
