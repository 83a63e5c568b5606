import {isEqual} from 'es-toolkit';
import {externalIdOf, seasonId, type SeasonKey} from '../../../domain/ids';
import type {GameReport, SeasonTeam, Team} from '../../../domain/sports/models';
import {onRoster, readPlayerChanges, type PlayerEdit} from '../seasons/players';
import {markUnpublished} from '../seasons/seasonChanges';
import {orWarn} from '../shared/server';
import {collection, doc, read, readAll, readByIds} from '../shared/store';
import type {Importer} from './feed';

/** The standings say who is in the league; only the scoreboard has their colours. */
export function withColors(
  members: SeasonTeam[],
  games: GameReport[],
): SeasonTeam[] {
  const colors = new Map(
    games
      .flatMap(game => [game.home, game.away])
      .flatMap(team => (team?.color ? [[team.id, team.color] as const] : [])),
  );
  return members
    .map(team => ({...team, color: colors.get(team.id) ?? team.color}))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function storeMembers(
  importer: Importer,
  key: SeasonKey,
  teams: SeasonTeam[],
) {
  const ids = teams.map(team => team.id);
  const directoryRef = doc(importer, 'directories', seasonId(key));
  return importer.db.runTransaction(async transaction => {
    const directory = await read(directoryRef, transaction);
    if (isEqual(directory?.teams, teams)) {
      return;
    }
    const stored = await readByIds(
      transaction,
      collection(importer, 'teams'),
      ids,
    );
    transaction.set(directoryRef, {...key, teams}, {merge: true});
    markUnpublished(importer, transaction, key, ids);
    for (const member of teams) {
      const team: Team = {
        ...member,
        ...key,
        externalId: externalIdOf(member.id),
      };
      const known = stored.get(team.id);
      if (!known || (known.season <= key.season && !isEqual(known, team))) {
        transaction.set(doc(importer, 'teams', team.id), team);
      }
    }
  });
}

async function importRoster(
  importer: Importer,
  teamId: string,
  season: string,
) {
  const roster = await importer.feed.roster(teamId);
  if (roster.length === 0) {
    return;
  }
  const listed = await readAll(
    collection(importer, 'players')
      .where('teamId', '==', teamId)
      .where('onRoster', '==', true),
  );
  const edits = new Map<string, PlayerEdit>();
  listed.forEach(player =>
    edits.set(player.id, (stored = player) => ({...stored, onRoster: false})),
  );
  roster.forEach(bio => edits.set(bio.id, onRoster(bio, teamId, season)));
  await importer.db.runTransaction(async transaction =>
    (await readPlayerChanges(importer, transaction, edits))(),
  );
}

/** Resolves to whether every team's roster came in. */
export async function importRosters(
  importer: Importer,
  key: SeasonKey,
): Promise<boolean> {
  const directory = await read(doc(importer, 'directories', seasonId(key)));
  let complete = directory !== undefined;
  for (const {id} of directory?.teams ?? []) {
    const done = await orWarn(importer, `No roster for team ${id}`, () =>
      importRoster(importer, id, key.season).then(() => true),
    );
    complete &&= done === true;
  }
  return complete;
}
