import {externalIdOf} from '../domain/ids';
import {STATS} from '../domain/stats/catalogue';
import {valueOf} from '../domain/stats/stat';
import {offlineSeason} from './feed/offlineSeason';
import {recordedLeagues} from './feed/recordings';
import {runCommand} from '../tools/runCommand';

await runCommand(async () => {
  const [leagueId = '', year = ''] = process.argv
    .slice(2)
    .map(word => word.trim().toLowerCase());
  if (!process.env.FEED_RECORDINGS) {
    throw new Error('Set FEED_RECORDINGS to a folder of recorded seasons.');
  }
  const leagues = recordedLeagues(process.env.FEED_RECORDINGS);
  const recorded = leagues.flatMap(({slug, seasons}) =>
    seasons.map(one => `${slug} ${one.year}`),
  );
  if (!recorded.includes(`${leagueId} ${year}`)) {
    throw new Error(
      `Usage: npm run report -- LEAGUE SEASON, with one of: ${recorded.join(', ')}.`,
    );
  }

  const {standings, season} = await offlineSeason(leagues, leagueId, year);
  const report = {
    standings: standings.map(({team, wins, losses}) => ({
      externalId: externalIdOf(team.id),
      wins,
      losses,
    })),
    players: season.qualified.map(({id, name, minutes, stints, similar}) => ({
      externalId: externalIdOf(id),
      name,
      minutes,
      pts: valueOf(STATS.ptsTotal, season, stints),
      tsPct: valueOf(STATS.tsPct, season, stints),
      efgPct: valueOf(STATS.efgPct, season, stints),
      usgPct: valueOf(STATS.usgPct, season, stints),
      per: valueOf(STATS.per, season, stints),
      similar: similar.map(([externalId, score]) => ({externalId, score})),
    })),
  };
  console.log(JSON.stringify(report, null, 2));
});
