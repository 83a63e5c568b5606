import {max, sum} from 'd3-array';
import {leagueScopedId} from '../ids';
import {QUALIFYING_MINUTES} from '../limits';
import type {SeasonTeam} from '../sports/models';
import type {Millis} from '../time';
import {sumPacked, unpackCounts, type Counts} from './counts';
import {possessions} from './possessions';
import type {SeasonTable, TableKey} from './seasonTable';
import type {ShotTally} from './shots';

export interface TeamSeason {
  team: SeasonTeam;
  games: number;
  own: Counts;
  against: Counts;
  possessions: number;
}

export interface Stint extends Counts {
  side: TeamSeason;
  games: number;
}

export interface PlayerSeason {
  id: string;
  name: string;
  position: string;
  photoUrl: string | null;
  /** The team that she played for last. */
  team: SeasonTeam;
  games: number;
  starts: number;
  minutes: number;
  qualified: boolean;
  stints: Stint[];
  shots: ShotTally;
  similar: readonly (readonly [externalId: string, score: number])[];
}

/** A stored table, opened for questions. */
export class Season {
  readonly key: TableKey;
  readonly teams: TeamSeason[];
  readonly players: PlayerSeason[];
  readonly qualified: PlayerSeason[];
  readonly through: Millis | null;
  private readonly byId: Map<string, PlayerSeason>;
  private readonly answers = new Map<string, unknown>();

  constructor(key: TableKey, table: SeasonTable) {
    this.key = key;
    this.through = max(table.teams, team => team.lastGameAt) ?? null;
    this.teams = table.teams.map(({team, games, ...packed}) => {
      const own = unpackCounts(packed.own);
      const against = unpackCounts(packed.against);
      return {
        team,
        games,
        own,
        against,
        possessions: possessions(own, against),
      };
    });
    const sides = new Map(this.teams.map(side => [side.team.id, side]));
    this.players = table.players.flatMap(player => {
      const stints = player.stints.flatMap(({team, games, counts}) => {
        const side = sides.get(leagueScopedId(key.leagueId, team));
        return side ? Object.assign(unpackCounts(counts), {side, games}) : [];
      });
      const minutes = sum(stints, stint => stint.minutes);
      const team = stints.at(-1)?.side.team;
      return team
        ? {
            id: leagueScopedId(key.leagueId, player.id),
            name: player.name,
            position: player.position,
            photoUrl: player.photoUrl,
            similar: player.similar,
            team,
            stints,
            minutes,
            qualified: minutes >= QUALIFYING_MINUTES,
            games: sum(stints, stint => stint.games),
            starts: sum(player.stints, stint => stint.starts),
            shots: sumPacked(player.stints.map(stint => stint.shots)),
          }
        : [];
    });
    this.qualified = this.players.filter(player => player.qualified);
    this.byId = new Map(this.players.map(player => [player.id, player]));
  }

  player(id: string | undefined): PlayerSeason | undefined {
    return this.byId.get(id ?? '');
  }

  /** Works an answer out once for this season. */
  remember<T>(question: string, answer: () => T): T {
    if (!this.answers.has(question)) {
      this.answers.set(question, answer());
    }
    return this.answers.get(question) as T;
  }
}

export const POSITION_GROUPS = {G: 'Guards', F: 'Forwards', C: 'Centers'};
export type PositionGroup = keyof typeof POSITION_GROUPS;

/** PG and SG are guards, SF and PF forwards; a G/F goes by her first. */
export const positionGroupOf = (position: string) =>
  /^[PS]?([GFC])/.exec(position)?.[1] as PositionGroup | undefined;

export const leagueShots = (season: Season) =>
  season.remember('shots', () =>
    sumPacked(season.players.map(player => player.shots)),
  );
