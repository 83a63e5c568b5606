import {newestFullSeason} from '../../domain/sports/leagues';
import {STATS} from '../../domain/stats/catalogue';
import {rankedBy} from '../../domain/stats/ranking';
import {TEST_LOGINS, uidOf} from '../../dev/demo/logins';
import {readSeason} from '../../functions/src/seasons/cards';

/** Every screen: its link, and words that show once it has loaded for a moderator. */
export const SCREENS = {
  home: ['/', /Join chat/],
  onboarding: ['/onboarding', /What do you watch/],
  schedule: ['/schedule', /Times in/],
  standings: ['/standings', /games behind the leader/],
  'game-live': ['/games/:live', /Top performers/],
  'game-scheduled': ['/games/:scheduled', /What to watch for/],
  'game-final': ['/games/:final', /Top performers/],
  chat: ['/games/:live/chat', /🧱/],
  team: ['/teams/:team', /^#\d+ · G/],
  'team-schedule': ['/teams/:team?view=schedule', /Results/],
  'team-ratings': ['/teams/:team?view=ratings', /Four factors: offense/],
  news: ['/news', /Invented Wire/],
  search: ['/search', /Basketball/],
  leaders: ['/analytics', /Stats through/],
  'compare-start': ['/analytics/compare', /Suggested/],
  explore: ['/analytics/explore', /Who scores a lot/],
  teams: ['/analytics/teams', /in offense and/],
  glossary: ['/glossary', /Effective FG/],
  player: ['/players/:star', /Plays like/],
  'player-stats': ['/players/:star?view=stats', /Totals/],
  'player-games': ['/players/:star?view=games', /Season highs/],
  'player-shots': ['/players/:star?view=shots', /Where she shoots/],
  'player-unqualified': ['/players/:reserve', /short of the 100/],
  compare: ['/compare/:season/:star/:rival', /Head to head/],
  community: ['/community', /seafoam_sam/],
  'open-gyms': ['/community/open-gyms', /Morning run/],
  event: ['/posts/:event', /Is it all ages/],
  photos: ['/posts/:photos/photos/2', /Photo 2 of 3/],
  composer: ['/compose', /What’s on your mind/],
  marketplace: ['/marketplace', /Baseline Threads/],
  creator: [
    `/creators/${uidOf(TEST_LOGINS.Creator)}`,
    /Reversible practice jersey/,
  ],
  'creator-application': ['/marketplace/apply', /Display name/],
  offering: ['/marketplace/offering', /New offering/],
  profile: ['/profile', /Moderator console/],
  following: ['/profile/following', /You follow nobody/],
  blocked: ['/profile/blocked', /haven’t blocked/],
  'delete-account': ['/profile/delete', /Also erase/],
  rules: ['/rules', /Welcome newcomers/],
  privacy: ['/privacy', /Your location/],
  contact: ['/contact', /Write an e-mail/],
  reports: ['/moderation', /CHEAP courtside/],
  applications: ['/moderation/creators', /Floater Pins/],
  desk: ['/moderation/add', /News story/],
  log: ['/moderation/log', /by crew_chief/],
  'broadcast-form': ['/moderation/add/broadcast', /Broadcaster/],
  'news-form': ['/moderation/add/news', /Headline/],
  'stat-line-form': ['/moderation/add/stat-line', /Threes made/],
  'empty-day': ['/schedule?day=2001-01-01', /Next: /],
  'empty-following-feed': ['/community/following', /Nothing about your teams/],
  'missing-player': ['/players/nobody', /find that player/],
  'missing-page': ['/no/such/page', /find that page/],
};

/** Fills a link's blanks from whatever leagues the database holds. */
export async function linkFiller(server) {
  const first = async (name, filters) =>
    (
      await Object.entries(filters)
        .reduce(
          (query, [field, value]) => query.where(field, '==', value),
          server.db.collection(name),
        )
        .limit(1)
        .get()
    ).docs[0].data();
  const live = await first('games', {
    status: 'live',
    leagueId: (await first('leagues', {level: 'pro'})).id,
  });
  const {leagueId} = live;
  const season = await readSeason(server, {
    leagueId,
    season: newestFullSeason(await first('leagues', {id: leagueId})),
    phase: 'regular',
  });
  const [star, rival] = rankedBy(season, STATS.ptsPerGame).map(
    row => row.player,
  );
  const found = {
    live,
    star,
    rival,
    team: star.team,
    season: {id: season.key.season},
    reserve: season.players.find(
      player => !player.qualified && player.minutes > 9,
    ),
    scheduled: await first('games', {leagueId, status: 'scheduled'}),
    final: await first('games', {
      leagueId,
      season: live.season,
      status: 'final',
    }),
    event: await first('posts', {authorId: uidOf('seafoam_sam')}),
    photos: await first('posts', {authorId: uidOf('row_f_mom')}),
  };
  return link => link.replace(/:(\w+)/g, (_, name) => found[name].id);
}
