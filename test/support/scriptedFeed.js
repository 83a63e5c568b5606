import {feedDay} from '../../functions/src/feed/feedDay';
import {line, team, TIPOFF} from './builders';

/** A Feed whose answers a test writes, for states that neither the simulator nor the recordings reach. */
export function scriptedFeed(script = {}) {
  const feed = {
    games: [],
    teams: [team('A', 'East'), team('B', 'West')],
    lines: [
      line('x', 'A', {minutes: 120, pts: 20, fgm: 10, fga: 20}),
      line('y', 'B', {minutes: 120, pts: 10, fgm: 5, fga: 20}),
    ],
    league: async id => ({
      id,
      externalId: '0',
      name: 'Scripted League',
      shortName: 'SL',
      level: 'pro',
      season: '2030',
      span: {start: TIPOFF, end: TIPOFF},
    }),
    members: async () => feed.teams,
    gamesIn: async () => feed.games,
    gamesOn: async (_, day) =>
      feed.games.filter(game => feedDay(game.tipoffAt) === day),
    boxScore: async () => ({lines: feed.lines, flow: []}),
    roster: async () => [],
    news: async () => [],
    ...script,
  };
  return feed;
}
