import {advanceGame} from '../../domain/sports/gameStatus';
import {unpackCounts} from '../../domain/stats/counts';

export const TIPOFF = Date.UTC(2030, 5, 20, 23);

export const team = (name, conference = null) => ({
  id: `test_${name}`,
  name: `Team ${name}`,
  shortName: `Team ${name}`,
  abbreviation: name,
  color: '#3b8fd9',
  logoUrl: null,
  conference,
});

export const report = (change = {}) => ({
  id: `${change.leagueId ?? 'test'}_${change.externalId ?? 1}`,
  externalId: '1',
  leagueId: 'test',
  season: '2030',
  kind: 'regular',
  note: null,
  tipoffAt: TIPOFF,
  timeTba: false,
  venue: null,
  inConference: false,
  status: 'scheduled',
  detail: null,
  period: 0,
  clock: '',
  home: team('A'),
  away: team('B'),
  homeScore: null,
  awayScore: null,
  homePeriods: [],
  awayPeriods: [],
  broadcasts: [],
  ...change,
});

export const game = (change, now = TIPOFF) =>
  advanceGame(undefined, report(change), now);

export const liveGame = change =>
  game({
    status: 'live',
    period: 1,
    clock: '9:00',
    homeScore: 0,
    awayScore: 0,
    ...change,
  });

export const line = (name, teamName, counts = {}) => ({
  ...unpackCounts([]),
  playerId: `test_${name}`,
  teamId: `test_${teamName}`,
  name: `Player ${name}`,
  position: 'G',
  jersey: null,
  photoUrl: null,
  starter: true,
  shots: null,
  byModerator: false,
  ...counts,
});
