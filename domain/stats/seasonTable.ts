import {chunk} from 'es-toolkit';
import {seasonId, type SeasonKey} from '../ids';
import type {SeasonTeam} from '../sports/models';
import type {Millis} from '../time';
import type {PackedCounts} from './counts';
import type {ShotTally} from './shots';
import type {Phase} from './teamLog';

export interface TableKey extends SeasonKey {
  phase: Phase;
}

export const tableId = (key: TableKey) => `${seasonId(key)}_${key.phase}`;

export function keyOfTable(id: string): TableKey {
  const [leagueId = '', season = '', phase] = id.split('_');
  return {leagueId, season, phase: phase as Phase};
}

export interface TeamTotals {
  team: SeasonTeam;
  games: number;
  lastGameAt: Millis;
  own: PackedCounts;
  against: PackedCounts;
}

/** A player's season with one team. Ids here are the feed's, to keep the table small. */
export interface StintTotals {
  team: string;
  games: number;
  starts: number;
  lastGameAt: Millis;
  counts: PackedCounts;
  shots: ShotTally;
}

export interface PlayerTotals {
  id: string;
  name: string;
  position: string;
  photoUrl: string | null;
  /** Her latest team comes last. */
  stints: StintTotals[];
  similar: [id: string, score: number][];
}

/** The totals that the server stores, from which the catalogue derives every stat. */
export interface SeasonTable {
  teams: TeamTotals[];
  players: PlayerTotals[];
}

export interface TablePart {
  table: string;
  part: number;
  json: string;
}

// About 300 KB a document, with photo addresses and shots.
const PLAYERS_PER_PART = 700;

export function splitTable(key: TableKey, table: SeasonTable): TablePart[] {
  return chunk(table.players, PLAYERS_PER_PART).map((players, part) => ({
    table: tableId(key),
    part,
    json: JSON.stringify({teams: part === 0 ? table.teams : [], players}),
  }));
}

export function joinTable(parts: readonly TablePart[]): SeasonTable {
  const pieces = [...parts]
    .sort((a, b) => a.part - b.part)
    .map(({json}) => JSON.parse(json) as SeasonTable);
  return {
    teams: pieces.flatMap(piece => piece.teams),
    players: pieces.flatMap(piece => piece.players),
  };
}
