import {z} from 'zod';
import {leagueScopedId} from '../../../../domain/ids';
import {withoutRepeats} from '../../../../domain/sports/gameStatus';
import type {
  Broadcast,
  GameKind,
  GameReport,
  GameStatus,
  StatusDetail,
} from '../../../../domain/sports/models';
import type {LeagueReport} from '../feed';
import {feedDay, feedDayStart} from '../feedDay';
import {
  badgeOf,
  feedId,
  instant,
  optional,
  parseEach,
  parseWhole,
  teamShape,
  wholeNumber,
  type Parsing,
} from './shapes';

const competitorShape = z.object({
  homeAway: z.enum(['home', 'away']),
  team: teamShape,
  score: optional(wholeNumber),
  linescores: optional(z.array(z.object({value: wholeNumber}))),
});

const competitionShape = z.object({
  competitors: z
    .tuple([competitorShape, competitorShape])
    .refine(
      ([a, b]) => a.homeAway !== b.homeAway,
      'needs a home and an away team',
    ),
  type: optional(z.object({abbreviation: z.string()})),
  timeValid: optional(z.boolean()),
  conferenceCompetition: optional(z.boolean()),
  venue: optional(z.object({fullName: z.string()})),
  notes: optional(z.array(z.object({headline: z.string()}))),
  broadcasts: optional(
    z.array(z.object({names: z.array(z.string().trim().min(1))})),
  ),
  geoBroadcasts: optional(
    z.array(
      z.object({
        type: z.object({shortName: z.string()}),
        media: z.object({shortName: z.string().trim().min(1)}),
      }),
    ),
  ),
});

const eventShape = z
  .object({
    id: feedId,
    date: instant,
    season: z.object({year: z.int(), type: z.int()}),
    competitions: z.tuple([competitionShape], z.unknown()),
    status: z.object({
      period: optional(wholeNumber),
      displayClock: optional(z.string()),
      type: z.object({
        name: z.string(),
        state: z.enum(['pre', 'in', 'post']),
        completed: z.boolean(),
      }),
    }),
  })
  .refine(
    ({status, competitions: [{competitors}]}) =>
      !status.type.completed ||
      competitors.every(side => side.score !== undefined),
    'a finished game needs its score',
  );

type FeedEvent = z.infer<typeof eventShape>;
type Competition = z.infer<typeof competitionShape>;

const DETAILS = new Map<string, StatusDetail>([
  ['STATUS_HALFTIME', 'halftime'],
  ['STATUS_END_PERIOD', 'endOfPeriod'],
  ['STATUS_DELAYED', 'delayed'],
  ['STATUS_CANCELED', 'canceled'],
  ['STATUS_SUSPENDED', 'suspended'],
  ['STATUS_FORFEIT', 'forfeit'],
]);

function statusOf({
  name,
  state,
  completed,
}: FeedEvent['status']['type']): GameStatus {
  if (completed) {
    return 'final';
  }
  if (state === 'post' || /POSTPONED|CANCELED|SUSPENDED/.test(name)) {
    return 'postponed';
  }
  return state === 'in' ? 'live' : 'scheduled';
}

function kindOf(seasonType: number, competitionType: string): GameKind {
  // The All-Star game and the Cup final carry the regular season's type.
  if (competitionType === 'ALLSTAR' || competitionType === 'CC') {
    return 'exhibition';
  }
  return (
    (['preseason', 'regular', 'playoff'] as const)[seasonType - 1] ??
    'exhibition'
  );
}

function broadcastsOf({broadcasts = [], geoBroadcasts = []}: Competition) {
  const named = (name: string, medium: string): Broadcast => {
    const notRadio = /stream|web|subscription|pass|\+/i.test(medium)
      ? 'stream'
      : 'tv';
    const kind = /radio/i.test(medium) ? 'radio' : notRadio;
    return {name, kind, url: null, byModerator: false};
  };
  // Only the first list has kinds, and only the second has League Pass.
  return withoutRepeats([
    ...geoBroadcasts.map(({media, type}) =>
      named(media.shortName, type.shortName),
    ),
    ...broadcasts.flatMap(({names}) => names.map(name => named(name, name))),
  ]);
}

function reportOf(leagueId: string, event: FeedEvent): GameReport {
  const [competition] = event.competitions;
  const [first, second] = competition.competitors;
  const [home, away] =
    first.homeAway === 'home' ? [first, second] : [second, first];
  const competitionType = competition.type?.abbreviation ?? 'STD';
  const timeTba = competition.timeValid === false;
  const status = statusOf(event.status.type);
  // An unplayed game has a score of "0".
  const isPlayed = status === 'live' || status === 'final';
  const badge = ({team}: typeof home) =>
    team.id.startsWith('-') ? null : badgeOf(leagueId, team);
  const score = (side: typeof home) => (isPlayed ? (side.score ?? null) : null);
  const periods = ({linescores = []}: typeof home) =>
    isPlayed ? linescores.map(({value}) => value) : [];
  return {
    id: leagueScopedId(leagueId, event.id),
    externalId: event.id,
    leagueId,
    season: String(event.season.year),
    kind: kindOf(event.season.type, competitionType),
    note: competition.notes?.[0]?.headline ?? null,
    tipoffAt: timeTba ? feedDayStart(feedDay(event.date)) : event.date,
    timeTba,
    venue: competition.venue?.fullName ?? null,
    // Conference tournaments are flagged too, but count in no conference record.
    inConference:
      competition.conferenceCompetition === true && competitionType === 'STD',
    status,
    detail: DETAILS.get(event.status.type.name) ?? null,
    period: isPlayed ? (event.status.period ?? 0) : 0,
    clock: status === 'live' ? (event.status.displayClock ?? '') : '',
    home: badge(home),
    away: badge(away),
    homeScore: score(home),
    awayScore: score(away),
    homePeriods: periods(home),
    awayPeriods: periods(away),
    broadcasts: broadcastsOf(competition),
  };
}

const scoreboardShape = z.object({events: z.array(z.unknown())});

export function parseScoreboard(json: unknown, parsing: Parsing) {
  const {events} = parseWhole(scoreboardShape, json);
  const games = parseEach(eventShape, events, 'game', parsing).map(event =>
    reportOf(parsing.leagueId, event),
  );
  return {games, listed: events.length};
}

const leagueShape = z.object({
  leagues: z.tuple(
    [
      z.object({
        id: feedId,
        name: z.string(),
        abbreviation: z.string(),
        season: z.object({year: z.int(), startDate: instant, endDate: instant}),
      }),
    ],
    z.unknown(),
  ),
});

export function parseLeague(json: unknown, leagueId: string): LeagueReport {
  const [{id, name, abbreviation, season}] = parseWhole(
    leagueShape,
    json,
  ).leagues;
  return {
    id: leagueId,
    externalId: id,
    name,
    shortName: abbreviation.replace(/^NCAAW$/, 'NCAA'),
    level: leagueId.includes('college') ? 'college' : 'pro',
    season: String(season.year),
    span: {start: season.startDate, end: season.endDate},
  };
}
