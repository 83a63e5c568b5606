import type {SeasonKey} from '../ids';
import type {Counts} from '../stats/counts';
import type {Outing} from '../stats/gameLog';
import type {ShotTally} from '../stats/shots';
import type {Millis} from '../time';

export type Level = 'pro' | 'college';

export interface League {
  id: string;
  externalId: string;
  name: string;
  shortName: string;
  level: Level;
  season: string;
  /** Seasons with a table, newest first. */
  seasons: string[];
  /** How many players qualify in each season's regular season. */
  qualified: Record<string, number>;
  /** When the feed began failing, once that has lasted ten minutes. */
  staleSince: Millis | null;
}

/** Enough to draw a team. It is copied onto games and tables to save reads. */
export interface TeamBadge {
  id: string;
  name: string;
  shortName: string;
  abbreviation: string;
  color: string | null;
  logoUrl: string | null;
}

export interface SeasonTeam extends TeamBadge {
  conference: string | null;
}

/** A league member as she stood in `season`, her newest. */
export interface Team extends SeasonTeam, SeasonKey {
  externalId: string;
}

export interface PlayerIdentity {
  name: string;
  position: string;
  jersey: string | null;
  photoUrl: string | null;
}

export interface PlayerBio extends PlayerIdentity {
  id: string;
  heightCm: number | null;
  birthDate: string | null;
  college: string | null;
}

export interface Player extends PlayerBio {
  externalId: string;
  leagueId: string;
  teamId: string;
  onRoster: boolean;
  /** Seasons in which she played, newest first. */
  seasons: string[];
  /** The season whose directory lists her. */
  listedIn: string;
  latestGame: Outing | null;
}

export type GameStatus = 'scheduled' | 'live' | 'final' | 'postponed';
export type GameKind = 'preseason' | 'regular' | 'playoff' | 'exhibition';
export type StatusDetail =
  | 'halftime'
  | 'endOfPeriod'
  | 'delayed'
  | 'canceled'
  | 'suspended'
  | 'forfeit'
  | 'resultPending';

export const BROADCAST_KINDS = ['tv', 'stream', 'radio'] as const;

export interface Broadcast {
  name: string;
  kind: (typeof BROADCAST_KINDS)[number];
  url: string | null;
  byModerator: boolean;
}

/** The part of a game that moves. */
export interface Scoreline {
  status: GameStatus;
  detail: StatusDetail | null;
  period: number;
  clock: string;
  homeScore: number | null;
  awayScore: number | null;
}

/** A game as the feed reports it. A team is null until it is announced. */
export interface GameReport extends Scoreline, SeasonKey {
  id: string;
  externalId: string;
  kind: GameKind;
  note: string | null;
  tipoffAt: Millis;
  timeTba: boolean;
  venue: string | null;
  inConference: boolean;
  home: TeamBadge | null;
  away: TeamBadge | null;
  homePeriods: number[];
  awayPeriods: number[];
  broadcasts: Broadcast[];
}

export interface Game extends GameReport {
  homeTeamId: string | null;
  awayTeamId: string | null;
  teamIds: string[];
  chatRoomId: string | null;
  hasFinalBoxScore: boolean;
}

export interface BoxLine extends Counts, PlayerIdentity {
  /** Null for an athlete whom the feed does not identify; she still counts for her team. */
  playerId: string | null;
  teamId: string;
  starter: boolean;
  shots: ShotTally | null;
  byModerator: boolean;
}

export interface FlowPoint {
  second: number;
  homeLead: number;
}

export interface BoxReport {
  lines: BoxLine[];
  flow: FlowPoint[];
}

export interface BoxScore extends BoxReport {
  updatedAt: Millis;
}

export interface StatLine extends Counts {
  playerId: string;
  gameId: string;
  teamId: string;
  starter: boolean;
}

export interface Standing {
  team: SeasonTeam;
  wins: number;
  losses: number;
  streak: string;
  /** The record by which the Conference view ranks her. */
  conferenceWins: number;
  conferenceLosses: number;
  conferenceRank: number;
}

/** One document a league-season, its rows in table order. */
export interface StandingsTable extends SeasonKey {
  rows: Standing[];
  playoffSpots: number | null;
  updatedAt: Millis;
}

export interface NewsItem {
  id: string;
  headline: string;
  source: string;
  url: string;
  imageUrl: string | null;
  publishedAt: Millis;
  tags: string[];
}
