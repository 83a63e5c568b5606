import {groups} from 'd3-array';
import {isEqual, union} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {externalIdOf, leagueOf, seasonId} from '../../../domain/ids';
import {packListing} from '../../../domain/sports/directory';
import type {
  Player,
  PlayerBio,
  PlayerIdentity,
} from '../../../domain/sports/models';
import type {Outing} from '../../../domain/stats/gameLog';
import type {Server} from '../shared/server';
import {collection, doc, readByIds} from '../shared/store';

export type PlayerEdit = (stored: Player | undefined) => Player;

const newcomer = (id: string, season: string) => ({
  id,
  externalId: externalIdOf(id),
  leagueId: leagueOf(id),
  listedIn: season,
  seasons: [],
  latestGame: null,
  onRoster: false,
  heightCm: null,
  birthDate: null,
  college: null,
});

/** A roster, or a newer season, knows better than a box score where she plays now. */
export const withAppearance =
  (
    id: string,
    identity: PlayerIdentity,
    outing: Outing,
    season: string,
  ): PlayerEdit =>
  stored => {
    const seasons = union(stored?.seasons ?? [], [season])
      .sort()
      .reverse();
    if (stored && seasons[0] !== season) {
      return {...stored, seasons};
    }
    const known = stored?.onRoster
      ? stored
      : {
          ...(stored ?? newcomer(id, season)),
          ...identity,
          teamId: outing.teamId,
        };
    return {...known, seasons, latestGame: outing};
  };

export const onRoster =
  (bio: PlayerBio, teamId: string, season: string): PlayerEdit =>
  stored => ({
    ...(stored ?? newcomer(bio.id, season)),
    ...bio,
    teamId,
    onRoster: true,
  });

/** Reads the players, and returns the step that writes those that changed, with their directory entries. */
export async function readPlayerChanges(
  server: Server,
  transaction: Transaction,
  edits: Map<string, PlayerEdit>,
): Promise<() => void> {
  const stored = await readByIds(transaction, collection(server, 'players'), [
    ...edits.keys(),
  ]);
  const changed = [...edits]
    .map(([id, edit]) => edit(stored.get(id)))
    .filter(player => !isEqual(player, stored.get(player.id)));
  return () => {
    changed.forEach(player =>
      transaction.set(doc(server, 'players', player.id), player),
    );
    const relisted = changed.filter(player => {
      const before = stored.get(player.id);
      return !before || packListing(before) !== packListing(player);
    });
    const byDirectory = groups(relisted, ({leagueId, listedIn}) =>
      seasonId({leagueId, season: listedIn}),
    );
    for (const [id, listed] of byDirectory) {
      const players = Object.fromEntries(
        listed.map(player => [player.externalId, packListing(player)]),
      );
      transaction.set(doc(server, 'directories', id), {players}, {merge: true});
    }
  };
}
