import {groups, sort} from 'd3-array';
import {upperFirst} from 'es-toolkit';
import {QUALIFYING_MINUTES, SMALLEST_POOL} from '../../limits';
import {countOf, listInWords} from '../../text';
import {STATS, type StatId} from '../catalogue';
import {hasFewMinutes, percentileOf} from '../ranking';
import {positionGroupOf, type PlayerSeason, type Season} from '../season';
import {valueOf} from '../stat';

/** The percentile bars on a player's page. */
export const SKILLS: {label: string; stat: StatId; unit: string}[] = [
  {label: 'Scoring', stat: 'ptsPer36', unit: 'per 36'},
  {label: 'Efficiency', stat: 'tsPct', unit: 'TS'},
  {label: 'Rebounding', stat: 'rebPer36', unit: 'per 36'},
  {label: 'Playmaking', stat: 'astPer36', unit: 'per 36'},
  {label: 'Ball security', stat: 'tovPct', unit: 'TOV'},
  {label: 'Three-point shooting', stat: 'threePct', unit: ''},
  {label: 'Steals', stat: 'stlPer36', unit: 'per 36'},
  {label: 'Blocks', stat: 'blkPer36', unit: 'per 36'},
];

// Most players get few steals and almost no blocks, so those names take more earning.
export const ROLES: [stat: StatId, role: string, fromPercentile: number][] = [
  ['ptsPer36', 'scorer', 60],
  ['astPer36', 'playmaker', 65],
  ['rebPer36', 'rebounder', 60],
  ['blkPer36', 'shot blocker', 82],
  ['threePct', 'three-point shooter', 60],
  ['stlPer36', 'ball hawk', 80],
];

export const GRADES = [
  [90, 'an elite'],
  [75, 'a strong'],
  [60, 'a solid'],
] as const;

const POSITION_NOUNS = {G: 'guard', F: 'forward', C: 'center'};

interface Reader {
  /** The middle of the pack where she is not ranked. */
  percentile(id: StatId): number;
  value(id: StatId): number | null;
}

function strengthsOf(
  {percentile}: Reader,
  isUnproven: boolean,
): string | undefined {
  const graded = ROLES.flatMap(([id, role, fromPercentile], order) => {
    // A good percentage on a trickle of threes does not make a shooter.
    const rank =
      id === 'threePct'
        ? Math.min(percentile(id), percentile('tpmTotal') + 5)
        : percentile(id);
    const grade = GRADES.findIndex(([from]) => rank >= from);
    // Bench minutes can't show that someone is elite.
    return rank < fromPercentile
      ? []
      : {role, order, grade: Math.max(grade, Number(isUnproven))};
  });
  const best = sort(
    graded,
    one => one.grade,
    one => one.order,
  ).slice(0, 3);
  const phrases = groups(best, one => one.grade)
    .slice(0, 2)
    .map(
      ([grade, roles]) =>
        `${GRADES[grade]?.[1]} ${listInWords(roles.map(one => one.role))}`,
    );
  return (
    phrases.join(
      phrases.some(one => one.includes(' and ')) ? ', and ' : ' and ',
    ) || undefined
  );
}

function habitsOf({percentile, value}: Reader): string | undefined {
  const threeRate = value('threeRate');
  const pick = (habits: [boolean, string][]) =>
    habits.flatMap(([applies, words]) => (applies ? words : []));
  const good = pick([
    [percentile('tsPct') >= 80, 'scores efficiently'],
    [
      percentile('tovPct') >= 80 && percentile('tovPer36') >= 65,
      'rarely turns it over',
    ],
  ]);
  const style = pick([
    [
      threeRate !== null && threeRate > 0.55,
      'takes most of her shots from three',
    ],
    [
      threeRate !== null && threeRate > 0 && threeRate < 0.1,
      'seldom shoots threes',
    ],
    [threeRate === 0, 'shoots only inside the arc'],
  ]);
  const bad = pick([
    [
      percentile('tsPct') <= 20,
      percentile('ptsPer36') >= 60
        ? 'needs a lot of shots for her points'
        : 'scores less efficiently than most',
    ],
    [
      percentile('tovPct') <= 25 && percentile('tovPer36') <= 15,
      'turns it over often',
    ],
  ]);
  if (good.length && bad.length) {
    return `She ${listInWords([...good, ...style])}, but ${listInWords(bad)}.`;
  }
  const all = [...good, ...style, ...bad];
  return all.length ? `She ${listInWords(all)}.` : undefined;
}

export function scoutingSummary(season: Season, player: PlayerSeason): string {
  if (!player.qualified) {
    const short = Math.ceil(QUALIFYING_MINUTES - player.minutes);
    return `She is ${countOf(short, 'minute')} short of the ${QUALIFYING_MINUTES} needed for rankings, advanced stats and similar players.`;
  }
  if (season.qualified.length < SMALLEST_POOL) {
    return 'Too few players have qualified to say how she compares yet.';
  }
  const reader: Reader = {
    percentile: id => percentileOf(season, STATS[id], player) ?? 50,
    value: id => valueOf(STATS[id], season, player.stints),
  };
  const group = positionGroupOf(player.position);
  const isReserve = player.minutes / player.games < 15;
  const isUnproven = isReserve || hasFewMinutes(player);
  const strengths = strengthsOf(reader, isUnproven);
  const opening = strengths
    ? `${isUnproven ? 'in limited minutes, ' : ''}${strengths}`
    : `a ${isReserve ? 'reserve' : 'rotation'} ${group ? POSITION_NOUNS[group] : 'player'} in a supporting role`;
  return [`${upperFirst(opening)}.`, habitsOf(reader)]
    .filter(Boolean)
    .join(' ');
}
