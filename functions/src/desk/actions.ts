import {pick, union} from 'es-toolkit';
import type {User} from '../../../domain/account/models';
import {deskApi} from '../../../domain/api/desk';
import {leagueOf, ownedId} from '../../../domain/ids';
import {mergeLines} from '../../../domain/sports/boxScore';
import {matchupOf} from '../../../domain/sports/labels';
import {withoutRepeats} from '../../../domain/sports/gameStatus';
import type {BoxLine} from '../../../domain/sports/models';
import {storeGames, type GameRecord} from '../games/storeGames';
import {logAction} from '../moderation/log';
import {publishSeasons} from '../seasons/publish';
import {serveActions} from '../shared/actions';
import {mustExist, refuse} from '../shared/refusal';
import type {Server} from '../shared/server';
import {doc, read} from '../shared/store';

async function editGame(
  server: Server,
  moderator: User,
  gameId: string,
  action: string,
  edit: (stored: GameRecord) => GameRecord,
) {
  const [game] = await storeGames(
    server,
    new Map([[gameId, stored => stored && edit(stored)]]),
  );
  const batch = server.db.batch();
  logAction(
    server,
    batch,
    moderator,
    `${action} for ${matchupOf(mustExist(game, 'game'))}`,
  );
  await batch.commit();
}

export const dispatch = serveActions(deskApi, {
  saveBroadcast: (server, moderator, {gameId, ...broadcast}) =>
    editGame(
      server,
      moderator,
      gameId,
      `Added ${broadcast.name}`,
      ({game, box}) => ({
        box,
        game: {
          ...game,
          broadcasts: withoutRepeats([
            {...broadcast, byModerator: true},
            ...game.broadcasts,
          ]),
        },
      }),
    ),

  async saveNews(server, moderator, {clientId, tags, ...story}) {
    const id = ownedId(moderator.id, clientId);
    const batch = server.db.batch().set(doc(server, 'news', id), {
      ...story,
      id,
      tags: union(tags, tags.map(leagueOf)),
      publishedAt: server.now(),
    });
    logAction(server, batch, moderator, `Added the story “${story.headline}”`);
    await batch.commit();
  },

  async saveStatLine(server, moderator, {gameId, playerId, starter, counts}) {
    const player = mustExist(
      await read(doc(server, 'players', playerId)),
      'player',
    );
    await editGame(
      server,
      moderator,
      gameId,
      `Entered ${player.name}’s line`,
      ({game, box}) => {
        if (game.status !== 'final' && game.status !== 'live') {
          refuse(
            'failed-precondition',
            'That game has not been played.',
            'gameId',
          );
        }
        const {lines = [], flow = []} = box ?? {};
        const listed = lines.find(line => line.playerId === playerId);
        const teamId = listed?.teamId ?? player.teamId;
        if (!game.teamIds.includes(teamId)) {
          refuse(
            'invalid-argument',
            'She is on neither team in that game.',
            'playerId',
          );
        }
        if (
          counts.pts >
          ((teamId === game.homeTeamId ? game.homeScore : game.awayScore) ?? 0)
        ) {
          refuse(
            'invalid-argument',
            'That is more than her team scored.',
            'counts.pts',
          );
        }
        const line: BoxLine = {
          ...pick(listed ?? player, ['name', 'position', 'jersey', 'photoUrl']),
          ...counts,
          playerId,
          teamId,
          starter,
          shots: listed?.shots ?? null,
          byModerator: true,
        };
        return {
          game: {...game, hasFinalBoxScore: game.status === 'final'},
          box: {flow, lines: mergeLines(lines, [line])},
        };
      },
    );
    await publishSeasons(server);
  },
});
