import {distanceBetween, geohashForLocation} from 'geofire-common';
import {clamp, uniq} from 'es-toolkit';

export interface Place {
  lat: number;
  lng: number;
}

/** Geohash lengths, and each cell's size in degrees: about 20 km and 150 km. */
const REACHES = {
  town: {length: 4, lat: 180 / 1024, lng: 360 / 1024},
  region: {length: 3, lat: 180 / 128, lng: 360 / 256},
};
export type Reach = keyof typeof REACHES;

const MILES_PER_KILOMETRE = 0.621371;

export const wrapLongitude = (lng: number) =>
  Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;

/** The cells that an event is filed under. */
export function cellsOf({lat, lng}: Place): string[] {
  return Object.values(REACHES).map(({length}) =>
    geohashForLocation([lat, lng], length),
  );
}

/** A geohash cell holds its upper edge, and the first cell its lower edge too. */
const middleOfCell = (degrees: number, least: number, size: number) =>
  least + (Math.max(1, Math.ceil((degrees - least) / size)) - 0.5) * size;

/** A place's cell and its eight neighbours. */
export function cellsAround(place: Place, reach: Reach): string[] {
  const cell = REACHES[reach];
  const lat = middleOfCell(place.lat, -90, cell.lat);
  const lng = middleOfCell(place.lng, -180, cell.lng);
  const steps = [-1, 0, 1];
  return uniq(
    steps.flatMap(north =>
      steps.map(east =>
        geohashForLocation(
          [
            clamp(lat + north * cell.lat, -90, 90),
            wrapLongitude(lng + east * cell.lng),
          ],
          cell.length,
        ),
      ),
    ),
  );
}

export function milesBetween(from: Place, to: Place): number {
  return (
    distanceBetween([from.lat, from.lng], [to.lat, to.lng]) *
    MILES_PER_KILOMETRE
  );
}

export function formatMiles(miles: number): string {
  return `${miles < 10 ? miles.toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
}
