export const SHOT_ZONES = [
  {id: 'rim', name: 'At the rim'},
  {id: 'paint', name: 'In the paint'},
  {id: 'midRange', name: 'Mid-range'},
  {id: 'leftCorner', name: 'Left corner three'},
  {id: 'leftWing', name: 'Left wing three'},
  {id: 'top', name: 'Top of the arc'},
  {id: 'rightWing', name: 'Right wing three'},
  {id: 'rightCorner', name: 'Right corner three'},
] as const;

export type ZoneId = (typeof SHOT_ZONES)[number]['id'];

/** Made, then attempted, for each of SHOT_ZONES in turn. It is a stored format. */
export type ShotTally = number[];

/** In feet, with the basket at (0, 0) and y running towards half court. */
export const COURT = {
  halfWidth: 25,
  baseline: -5.25,
  rimReach: 4.5,
  laneHalfWidth: 8,
  freeThrowLine: 13.75,
  arc: 22.15,
  cornerDepth: 8.75,
  topHalfAngle: Math.PI / 8,
};

export interface Shot {
  x: number;
  y: number;
  isThree: boolean;
  made: boolean;
}

export function zoneOf({x, y, isThree}: Shot): ZoneId {
  if (isThree) {
    if (y <= COURT.cornerDepth) {
      return x < 0 ? 'leftCorner' : 'rightCorner';
    }
    if (Math.abs(Math.atan2(x, y)) <= COURT.topHalfAngle) {
      return 'top';
    }
    return x < 0 ? 'leftWing' : 'rightWing';
  }
  if (Math.hypot(x, y) <= COURT.rimReach) {
    return 'rim';
  }
  const inLane = Math.abs(x) <= COURT.laneHalfWidth && y <= COURT.freeThrowLine;
  return inLane ? 'paint' : 'midRange';
}

export function tallyShots(shots: readonly Shot[]): ShotTally {
  return SHOT_ZONES.flatMap(({id}) => {
    const taken = shots.filter(shot => zoneOf(shot) === id);
    return [taken.filter(shot => shot.made).length, taken.length];
  });
}

export type ZoneVerdict = 'above' | 'even' | 'below' | 'few';

export interface ZoneReading {
  id: ZoneId;
  name: string;
  made: number;
  attempts: number;
  leagueRate: number;
  verdict: ZoneVerdict;
}

const ENOUGH_ATTEMPTS = 10;
const NOTABLE_GAP = 0.03;

export function readZones(hers: ShotTally, league: ShotTally): ZoneReading[] {
  return SHOT_ZONES.map((zone, index) => {
    const [made = 0, attempts = 0] = hers.slice(index * 2);
    const [allMade = 0, allAttempts = 0] = league.slice(index * 2);
    const leagueRate = allAttempts ? allMade / allAttempts : 0;
    const gap = made / attempts - leagueRate;
    const direction = gap > 0 ? 'above' : 'below';
    const judged = Math.abs(gap) < NOTABLE_GAP ? 'even' : direction;
    const verdict = attempts < ENOUGH_ATTEMPTS ? 'few' : judged;
    return {...zone, made, attempts, leagueRate, verdict};
  });
}
