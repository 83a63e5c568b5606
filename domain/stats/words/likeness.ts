import {greatest, least} from 'd3-array';
import type {PlayerSeason, Season} from '../season';
import {STYLE_STATS, zScore, type StyleStatId} from '../similarity';

interface Trait {
  noun: string;
  bothHigh: string;
  bothLow: string;
  more: string;
  less: string;
}

// prettier-ignore
export const TRAITS: Record<StyleStatId, Trait> = {
  ptsPer36: {noun: 'scoring', bothHigh: 'score a lot', bothLow: 'score sparingly', more: 'scores more', less: 'scores less'},
  rebPer36: {noun: 'rebounding', bothHigh: 'rebound a lot', bothLow: 'get few rebounds', more: 'rebounds more', less: 'rebounds less'},
  astPer36: {noun: 'assists', bothHigh: 'set up teammates', bothLow: 'get few assists', more: 'has more assists', less: 'has fewer assists'},
  stlPer36: {noun: 'steals', bothHigh: 'get steals', bothLow: 'get few steals', more: 'gets more steals', less: 'gets fewer steals'},
  blkPer36: {noun: 'blocks', bothHigh: 'block shots', bothLow: 'block few shots', more: 'blocks more shots', less: 'blocks fewer shots'},
  tovPer36: {noun: 'turnovers', bothHigh: 'turn it over often', bothLow: 'rarely turn it over', more: 'turns it over more', less: 'turns it over less'},
  tsPct: {noun: 'efficiency', bothHigh: 'score efficiently', bothLow: 'score inefficiently', more: 'is more efficient', less: 'is less efficient'},
  threeRate: {noun: 'share of threes', bothHigh: 'favor the three', bothLow: 'work inside the arc', more: 'leans more on threes', less: 'leans less on threes'},
};

const STANDS_OUT = 0.5;
const NOTICEABLE_GAP = 0.35;

/** Where `match` is most like `player`, and where she differs most from her. */
export function likenessOf(
  season: Season,
  player: PlayerSeason,
  match: PlayerSeason,
) {
  const terms = STYLE_STATS.map(id => {
    const hers = zScore(season, id, player);
    const theirs = zScore(season, id, match);
    const shared =
      hers * theirs > 0 ? Math.min(Math.abs(hers), Math.abs(theirs)) : 0;
    return {id, shared, isHigh: hers > 0, gap: theirs - hers};
  });
  const widest = greatest(terms, term => Math.abs(term.gap))!;
  const rest = terms.filter(term => term !== widest);
  const strongest = greatest(rest, term => term.shared)!;
  const closest = least(rest, term => Math.abs(term.gap))!;
  return {
    alike:
      strongest.shared >= STANDS_OUT
        ? `Both ${TRAITS[strongest.id][strongest.isHigh ? 'bothHigh' : 'bothLow']}`
        : `Closest in ${TRAITS[closest.id].noun}`,
    different:
      Math.abs(widest.gap) >= NOTICEABLE_GAP
        ? TRAITS[widest.id][widest.gap > 0 ? 'more' : 'less']
        : 'differs very little',
  };
}

// Top-five scores run from about 75 to 100 around a median of 89; 50 is unrelated.
const SCORE_WORDS = [
  [96, 'Near twins'],
  [89, 'Very alike'],
  [75, 'Alike'],
  [60, 'Some overlap'],
  [40, 'Unrelated'],
  [20, 'Different'],
] as const;

export const scoreInWords = (score: number) =>
  SCORE_WORDS.find(([from]) => score >= from)?.[1] ?? 'Opposites';
