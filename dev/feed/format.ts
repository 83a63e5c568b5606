/** The parts of the feed's JSON that the local feed reads or makes. Recordings hold more, which passes through. */

export interface FeedTeam {
  id: string;
  displayName: string;
  shortDisplayName: string;
  abbreviation: string;
  color?: string;
}

export interface FeedAthlete {
  id: string;
  displayName: string;
  jersey?: string;
  position?: {abbreviation: string};
  height?: number;
  dateOfBirth?: string;
  college?: {name: string};
}

export interface FeedStatus {
  period: number;
  displayClock: string;
  type: {name: string; state: 'pre' | 'in' | 'post'; completed: boolean};
}

export interface FeedCompetitor {
  homeAway: 'home' | 'away';
  team: FeedTeam;
  score: string;
  linescores?: {value: number}[];
}

export interface FeedEvent {
  id: string;
  date: string;
  season: {year: number; type: number};
  status: FeedStatus;
  competitions: [
    {
      type: {abbreviation: string};
      timeValid: boolean;
      conferenceCompetition: boolean;
      venue: {fullName: string};
      notes: {headline: string}[];
      broadcasts: {names: string[]}[];
      competitors: FeedCompetitor[];
    },
  ];
}

export interface FeedPlay {
  period: {number: number};
  clock: {displayValue: string};
  homeScore: number;
  awayScore: number;
  text: string;
  shootingPlay: boolean;
  scoringPlay: boolean;
  scoreValue: number;
  pointsAttempted?: number;
  participants?: {athlete: {id: string}}[];
  coordinate?: {x: number; y: number};
}

export interface FeedRow {
  athlete: FeedAthlete;
  starter: boolean;
  stats: string[];
}

export interface FeedSummary {
  boxscore: {
    players?: {
      team: {id: string};
      statistics: [{keys: string[]; athletes: FeedRow[]}];
    }[];
  };
  plays?: FeedPlay[];
}

export interface FeedStandings {
  name: string;
  abbreviation: string;
  children: {name: string; standings: {entries: {team: FeedTeam}[]}}[];
}

export interface FeedSeason {
  year: number;
  standings: FeedStandings;
  events(): FeedEvent[];
  summary(eventId: string): FeedSummary | undefined;
}

export interface FeedLeague {
  slug: string;
  /** Newest first. */
  seasons: FeedSeason[];
  athletes: Map<string, FeedAthlete>;
}

export const MADE_AND_TRIED = {
  fieldGoals: 'fieldGoalsMade-fieldGoalsAttempted',
  threes: 'threePointFieldGoalsMade-threePointFieldGoalsAttempted',
  freeThrows: 'freeThrowsMade-freeThrowsAttempted',
};

/** The feed's dates have no seconds. */
export const feedDate = (at: number) =>
  `${new Date(at).toISOString().slice(0, 16)}Z`;

export const feedClock = (seconds: number) =>
  seconds < 60
    ? seconds.toFixed(1)
    : `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

const STATES = {
  SCHEDULED: 'pre',
  IN_PROGRESS: 'in',
  END_PERIOD: 'in',
  HALFTIME: 'in',
  FINAL: 'post',
  POSTPONED: 'post',
} as const;

export const feedStatus = (
  name: keyof typeof STATES,
  period = 0,
  secondsLeft = 0,
): FeedStatus => ({
  period,
  displayClock: feedClock(secondsLeft),
  type: {
    name: `STATUS_${name}`,
    state: STATES[name],
    completed: name === 'FINAL',
  },
});
