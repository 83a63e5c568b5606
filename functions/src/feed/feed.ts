import type {SeasonKey} from '../../../domain/ids';
import type {Day} from '../../../domain/sports/days';
import type {
  BoxReport,
  GameReport,
  League,
  NewsItem,
  PlayerBio,
  SeasonTeam,
} from '../../../domain/sports/models';
import type {Millis} from '../../../domain/time';
import type {Server} from '../shared/server';

export interface LeagueReport extends Pick<
  League,
  'id' | 'externalId' | 'name' | 'shortName' | 'level' | 'season'
> {
  /** The dates of the current season. */
  span: {start: Millis; end: Millis};
}

/** What the importer needs from a data vendor. Every method throws when the vendor fails. */
export interface Feed {
  league(leagueId: string): Promise<LeagueReport>;
  members(key: SeasonKey): Promise<SeasonTeam[]>;
  gamesOn(leagueId: string, day: Day): Promise<GameReport[]>;
  gamesIn(league: LeagueReport, season: string): Promise<GameReport[]>;
  /** Null while the feed has none for the game as it now stands. */
  boxScore(game: GameReport): Promise<BoxReport | null>;
  roster(teamId: string): Promise<PlayerBio[]>;
  news(leagueId: string): Promise<NewsItem[]>;
}

export interface LeaguePlan {
  leagueId: string;
  /** Without one, only the current season is imported. */
  firstSeason?: number;
}

export interface Importer extends Server {
  feed: Feed;
  leagues: LeaguePlan[];
}
