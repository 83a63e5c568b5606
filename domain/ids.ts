/** The feed's ids repeat across leagues, so ours carry the league. */
export const leagueScopedId = (leagueId: string, externalId: string) =>
  `${leagueId}_${externalId}`;

export const leagueOf = (id: string) => id.split('_')[0] ?? id;

export const externalIdOf = (id: string) => id.slice(id.indexOf('_') + 1);

export interface SeasonKey {
  leagueId: string;
  season: string;
}

export const seasonId = ({leagueId, season}: SeasonKey) =>
  `${leagueId}_${season}`;

export const statLineId = (gameId: string, playerId: string) =>
  `${gameId}_${externalIdOf(playerId)}`;

/** Starts with the owner's uid, so a retry never doubles and never overwrites another fan's document. */
export const ownedId = (uid: string, ...parts: string[]) =>
  [uid, ...parts].join('_');
