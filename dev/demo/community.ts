import {REACTION_KINDS} from '../../domain/community/models';
import {ownedId} from '../../domain/ids';
import {newestFullSeason} from '../../domain/sports/leagues';
import {STATS} from '../../domain/stats/catalogue';
import {rankedBy} from '../../domain/stats/ranking';
import {matchesOf} from '../../domain/stats/similarity';
import {DAY, HOUR} from '../../domain/time';
import {dispatch as community} from '../../functions/src/community/actions';
import {recount} from '../../functions/src/community/counts';
import {dispatch as moderation} from '../../functions/src/moderation/actions';
import {readSeason} from '../../functions/src/seasons/cards';
import type {Server} from '../../functions/src/shared/server';
import {collection, doc, readAll} from '../../functions/src/shared/store';
import type {Motif} from '../server/art';
import {actingAs} from './acting';
import {CROWD} from './fans';
import {TEST_LOGINS, uidOf} from './logins';

interface Sketch {
  by: string;
  hoursAgo: number;
  post: object;
  pictures?: Motif[];
  comments?: string[];
  reportedFor?: string;
}

const PICTURE_COLORS = ['#3b8fd9', '#b455e0', '#3fa45b', '#e0304a'];

async function sketches(server: Server): Promise<Sketch[]> {
  const leagues = await readAll(collection(server, 'leagues'));
  const league = leagues.find(one => one.level === 'pro') ?? leagues[0]!;
  const key = {
    leagueId: league.id,
    season: newestFullSeason(league),
    phase: 'regular' as const,
  };
  const season = await readSeason(server, key);
  const star = rankedBy(season, STATS.ptsPerGame)[0]?.player;
  const twin = star && matchesOf(season, star)[0]?.player;
  const passer = rankedBy(season, STATS.astPerGame)[0]?.player;
  const [game, laterGame] = await readAll(
    collection(server, 'games')
      .where('leagueId', '==', league.id)
      .where('tipoffAt', '>', server.now() + DAY)
      .limit(2),
  );
  const inDays = (days: number, hour: number) =>
    new Date(server.now() + days * DAY).setHours(hour, 0, 0, 0);
  const party = (of: typeof game, where: string) => ({
    type: 'watch_party',
    title: `${of?.home?.shortName ?? 'Game'} night in ${where}`,
    gameId: of?.id,
    startAt: of ? of.tipoffAt - HOUR / 2 : inDays(2, 19),
  });
  const tags = [league.id];

  // prettier-ignore
  return [
    {by: 'seafoam_sam', hoursAgo: 1, post: {...party(game, 'Fort Greene'), venue: 'The Back Room', place: {lat: 40.689, lng: -73.974}, body: 'Big screen, sound on, newcomers welcome.'}, comments: ['Bringing two friends who have never seen a game.', 'Is it all ages?']},
    {by: TEST_LOGINS['Second fan'], hoursAgo: 3, post: {body: 'Found my favorite player, and apparently her twin.', card: twin && {...key, kind: 'comparison', firstId: star.id, secondId: twin.id}}, comments: ['Wait until they guard each other.', 'Welcome aboard!', 'The shapes are almost the same.']},
    {by: 'row_f_mom', hoursAgo: 4, post: {body: 'Made posters for our whole row. Which one goes on the big screen?', tags}, pictures: ['hoop', 'court', 'rings'], comments: ['The hoop, no contest.']},
    {by: 'north_loop', hoursAgo: 5, post: {body: `${passer?.name ?? 'Their point guard'} sees passes two beats before anyone else. Best floor general I have watched in years.`, tags: passer && [passer.id, passer.team.id]}, comments: ['And she never looks hurried.']},
    {by: 'boxout_bri', hoursAgo: 8, post: {type: 'open_gym', title: 'Morning run', venue: 'Eastside Rec Center', startAt: inDays(2, 9), place: {lat: 30.262, lng: -97.722}, body: 'All levels. Bring a light and a dark shirt.'}},
    {by: 'bench_mob', hoursAgo: 11, post: {body: 'CHEAP courtside seats!!! Message me, cash only, today only'}, reportedFor: 'Spam or a scam'},
    {by: 'new_to_hoops', hoursAgo: 14, post: {body: 'Three weeks in and I just caught myself explaining true shooting to my dad.', tags}, comments: ['One of us.']},
    {by: 'full_court_jo', hoursAgo: 20, post: {type: 'open_gym', title: 'Beginners’ shootaround', venue: 'Lakeview School Gym', startAt: inDays(4, 18), place: {lat: 43.05, lng: -87.95}, body: 'No games, no pressure. We have spare balls.'}},
    {by: TEST_LOGINS.Creator, hoursAgo: 27, post: {body: 'First look at the new practice jersey. It’s on my page in the Marketplace.', tags}, pictures: ['jersey']},
    {by: 'zone_buster', hoursAgo: 31, post: {...party(laterGame, 'Five Points'), venue: 'Sixth Player Taproom', place: {lat: 39.755, lng: -104.978}, body: 'We have the long table by the projector.'}},
    {by: 'elbow_jumper', hoursAgo: 50, post: {type: 'open_gym', title: 'Over-35 pickup', venue: 'Park Slope Armory', startAt: inDays(6, 19), place: {lat: 40.663, lng: -73.983}, body: 'Half court, call your own fouls, tacos after.'}},
  ];
}

export async function seedCommunity(server: Server): Promise<void> {
  await Promise.all(
    (await sketches(server)).map(
      async (
        {by, hoursAgo, post, pictures = [], comments = [], reportedFor},
        index,
      ) => {
        const author = actingAs(server, by, hoursAgo);
        const others = [...CROWD.slice(index), ...CROWD].filter(
          handle => handle !== by,
        );
        const imageUrls = pictures.map((motif, place) =>
          author.picture(motif, PICTURE_COLORS[place]!, index),
        );
        const postId = String(
          await author.does(community, 'savePost', {
            type: 'general',
            imageUrls,
            ...post,
          }),
        );
        for (const [place, body] of comments.entries()) {
          await actingAs(server, others[place]!, hoursAgo / (place + 2)).does(
            community,
            'saveComment',
            {postId, body},
          );
        }
        for (const handle of reportedFor ? others.slice(0, 2) : []) {
          await actingAs(server, handle, 2).does(moderation, 'report', {
            target: {targetType: 'post', targetId: postId},
            reason: reportedFor,
          });
        }
        const batch = server.db.batch();
        others
          .slice(0, reportedFor ? 0 : 3 + ((index * 3 + 4) % 5))
          .map(uidOf)
          .forEach((userId, place) => {
            const id = ownedId(userId, postId);
            batch.set(doc(server, 'reactions', id), {
              postId,
              userId,
              kind: REACTION_KINDS[(place % 4) % 3]!,
            });
            if ('venue' in post) {
              batch.set(doc(server, 'rsvps', id), {
                postId,
                userId,
                status: place % 4 === 3 ? 'interested' : 'going',
              });
            }
          });
        await batch.commit();
        await Promise.all([
          recount(server, 'reactions', postId),
          recount(server, 'rsvps', postId),
        ]);
      },
    ),
  );
}
