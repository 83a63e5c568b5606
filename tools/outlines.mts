/** Builds the map's bundled outlines. Run it from the project's root. */
import {writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {Position} from 'geojson';
import {merge, mesh} from 'topojson-client';
import {
  filter,
  filterWeight,
  presimplify,
  simplify,
  sphericalRingArea,
  sphericalTriangleArea,
  type RingWeighter,
} from 'topojson-simplify';
import type {MultiPolygon, Polygon, Topology} from 'topojson-specification';

interface Regions {
  type: 'GeometryCollection';
  geometries: (Polygon | MultiPolygon)[];
}

interface Atlas {
  file: string;
  collection: string;
  /** Bends and islands smaller than this are dropped. */
  detailSquareKm: number;
  keeps(regionId: string): boolean;
}

const OUTPUT = 'src/assets/map/outlines.json';
const EARTH_RADIUS_KM = 6371;
const ALASKA = '02';
const ANTARCTICA = '010';
const US_AND_TERRITORIES = ['840', '016', '316', '580', '630', '850'];

const require = createRequire(import.meta.url);

/** Russia and Fiji jump from 180° to -180°, which a flat map draws as a band around the world. */
function continuePastAntimeridian(line: Position[]): Position[] {
  const jumps = line.some(
    ([lng = 0], index) => Math.abs(lng - (line[index - 1]?.[0] ?? lng)) > 180,
  );
  return jumps
    ? line.map(([lng = 0, lat = 0]) => [lng < -90 ? lng + 360 : lng, lat])
    : line;
}

/** Flat lists of whole hundredths of a degree take far less bytecode than pairs of decimals. */
const pack = (line: Position[]) =>
  continuePastAntimeridian(line)
    .flat()
    .map(degrees => Math.round(degrees * 100));

function trace({file, collection, detailSquareKm, keeps}: Atlas) {
  const steradians = detailSquareKm / EARTH_RADIUS_KM ** 2;
  const smooth = simplify(
    presimplify(require(file), sphericalTriangleArea),
    steradians,
  );
  const topology: Topology = filter(
    smooth,
    // The published types leave out the weigher's second argument.
    filterWeight(smooth, steradians, sphericalRingArea as RingWeighter),
  );
  const all = topology.objects[collection] as Regions;
  const geometries = all.geometries.filter(({id}) => keeps(String(id)));
  return {
    land: merge(topology, geometries).coordinates.map(rings => rings.map(pack)),
    borders: mesh(
      topology,
      {...all, geometries},
      (one, other) => one !== other,
    ).coordinates.map(pack),
  };
}

const countries = trace({
  file: 'world-atlas/countries-50m.json',
  collection: 'countries',
  detailSquareKm: 1500,
  keeps: id => id !== ANTARCTICA && !US_AND_TERRITORIES.includes(id),
});

// Most events are in US cities, so the detail goes there, and not to Alaska's long coast.
const usAtlas = {file: 'us-atlas/states-10m.json', collection: 'states'};
const states = trace({
  ...usAtlas,
  detailSquareKm: 6,
  keeps: id => id !== ALASKA,
});
const alaska = trace({
  ...usAtlas,
  detailSquareKm: 400,
  keeps: id => id === ALASKA,
});

const outlines = JSON.stringify({
  land: [...countries.land, ...states.land, ...alaska.land],
  countryBorders: countries.borders,
  stateBorders: states.borders,
});
await writeFile(OUTPUT, `${outlines}\n`);
console.log(`${OUTPUT}: ${Math.round(outlines.length / 1000)} KB`);
