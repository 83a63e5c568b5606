import {SMALLEST_POOL} from '../limits';
import type {League} from './models';

/** The newest season in which enough players qualify to be worth ranking. */
export const newestFullSeason = ({seasons, qualified, season}: League) =>
  seasons.find(one => (qualified[one] ?? 0) >= SMALLEST_POOL) ??
  seasons[0] ??
  season;
