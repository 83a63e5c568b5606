import type {Block, Follow, Profile, User} from './account/models';
import type {ChatRoom, Message, Revision} from './chat/models';
import type {Typist} from './chat/typing';
import type {Comment, Post, Reaction, Rsvp} from './community/models';
import type {Creator, Offering} from './marketplace/models';
import type {LogEntry, Report} from './moderation/models';
import type {Directory} from './sports/directory';
import type {
  BoxScore,
  Broadcast,
  Game,
  League,
  NewsItem,
  Player,
  StandingsTable,
  StatLine,
  Team,
} from './sports/models';
import type {TablePart} from './stats/seasonTable';
import type {TeamLog} from './stats/teamLog';

/** The collections that the app can read, and what each holds. */
export interface Collections {
  leagues: League;
  teams: Team;
  players: Player;
  directories: Directory;
  games: Game;
  broadcasts: Broadcast & {gameId: string};
  boxScores: BoxScore;
  statLines: StatLine;
  teamLogs: TeamLog;
  seasonTables: TablePart;
  standings: StandingsTable;
  news: NewsItem;
  chatRooms: ChatRoom;
  users: User;
  profiles: Profile;
  follows: Follow;
  blocks: Block;
  posts: Post;
  comments: Comment;
  reactions: Reaction;
  rsvps: Rsvp;
  creators: Creator;
  offerings: Offering;
  reports: Report;
  moderationLog: LogEntry;
}

/** The collections under `games/{id}`. */
export interface RoomCollections {
  messages: Message;
  revisions: Revision;
  typing: Typist;
}
