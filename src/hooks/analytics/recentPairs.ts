import {uniqBy} from 'es-toolkit';
import {z} from 'zod';
import {deviceStore} from '../../services/data/deviceStore';

const PAIRS_KEPT = 12;

export type PairIds = [string, string];

export const useRecentPairs = deviceStore(
  'recentPairs',
  z.object({pairs: z.array(z.tuple([z.string(), z.string()])).catch([])}),
);

/** The same two players are one pair, whichever comes first. */
export const distinctPairs = (pairs: PairIds[]) =>
  uniqBy(pairs, ids => [...ids].sort().join());

export const rememberPair = (pair: PairIds) =>
  useRecentPairs.setState(({pairs}) => ({
    pairs: distinctPairs([pair, ...pairs]).slice(0, PAIRS_KEPT),
  }));
