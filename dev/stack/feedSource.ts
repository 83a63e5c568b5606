import {inventedLeagues} from '../feed/invented/leagues';
import {recordedLeagues} from '../feed/recordings';
import {Replay} from '../feed/replay';
import type {FeedLeague} from '../feed/format';

type FeedEnvironment = Partial<
  Record<'FEED_URL' | 'FEED_LEAGUES' | 'FEED_RECORDINGS', string>
>;

const isPro = (league: FeedLeague) => !league.slug.includes('college');

const leagueSetting = (leagues: FeedLeague[]) =>
  leagues.map(({slug, seasons}) => `${slug}:${seasons.at(-1)?.year}`).join();

/** Where development gets its games: a live feed, recordings, or the invented leagues. */
export function feedSource(
  {FEED_URL, FEED_LEAGUES, FEED_RECORDINGS}: FeedEnvironment,
  localUrl: string,
) {
  const replays = new Map<string, Replay>();
  if (FEED_URL) {
    const settings = {
      FEED_URL,
      FEED_LEAGUES: FEED_LEAGUES || 'wnba,womens-college-basketball',
    };
    return {name: FEED_URL, leagues: [], replays, settings, keepOneLive() {}};
  }
  const whole = FEED_RECORDINGS
    ? recordedLeagues(FEED_RECORDINGS)
    : inventedLeagues(new Date().getFullYear());
  const mainLeague = whole.find(isPro) ?? whole[0];
  const leagues = whole.map(league => {
    const [newest, ...older] = league.seasons;
    if (!newest || (FEED_RECORDINGS && league !== mainLeague)) {
      return league;
    }
    const replay = new Replay(newest);
    replays.set(league.slug, replay);
    return {...league, seasons: [replay, ...older]};
  });
  return {
    name: FEED_RECORDINGS ? 'the recorded seasons' : 'the invented leagues',
    leagues,
    replays,
    settings: {FEED_URL: localUrl, FEED_LEAGUES: leagueSetting(leagues)},
    keepOneLive: () => replays.get(mainLeague?.slug ?? '')?.keepOneLive(),
  };
}

export type FeedSource = ReturnType<typeof feedSource>;
