import {least, range, sort} from 'd3-array';
import {periodEnd} from '../../domain/sports/gameClock';
import {DAY, MINUTE, SECOND, type Millis} from '../../domain/time';
import {
  feedDate,
  feedStatus,
  type FeedEvent,
  type FeedSeason,
  type FeedStatus,
} from './format';
import {gameSoFar} from './gameSoFar';

const SEASON_PLAYED = 0.6;
const REAL_TIME_PER_GAME_SECOND = 0.8 * SECOND;
const BREAK = 40 * SECOND;
const FIRST_GAME_HEAD_START = 19 * MINUTE;

/** Where a game stands, `elapsed` after its tip-off; undefined once it is over. */
function progressAfter(elapsed: Millis, periods: number) {
  for (let period = 1; period <= periods; period++) {
    const second = Math.floor(
      (elapsed - (period - 1) * BREAK) / REAL_TIME_PER_GAME_SECOND,
    );
    const end = periodEnd(period);
    if (second < end) {
      return {second, status: feedStatus('IN_PROGRESS', period, end - second)};
    }
    if (
      period < periods &&
      (second - end) * REAL_TIME_PER_GAME_SECOND < BREAK
    ) {
      return {
        second: end,
        status: feedStatus(period === 2 ? 'HALFTIME' : 'END_PERIOD', period),
      };
    }
  }
  return undefined;
}

interface Override {
  tipoffAt: Millis;
  outcome?: 'final' | 'postponed';
}

/** A finished season, moved by whole days so that it is under way today, and played out against the clock. */
export class Replay implements FeedSeason {
  readonly year;
  readonly standings;
  private readonly season: FeedSeason;
  private readonly now: () => Millis;
  private readonly shift: Millis;
  private readonly overrides = new Map<string, Override>();

  constructor(season: FeedSeason, now: () => Millis = Date.now) {
    this.season = season;
    this.now = now;
    this.year = season.year;
    this.standings = season.standings;
    const tipoffs = sort(season.events().map(event => Date.parse(event.date)));
    const pivot = tipoffs[Math.floor(tipoffs.length * SEASON_PLAYED)] ?? now();
    this.shift = Math.round((now() - pivot) / DAY) * DAY;
  }

  events() {
    return this.season.events().map(event => this.asOfNow(event).event);
  }

  summary(eventId: string) {
    const event = this.recorded(eventId);
    return event && this.asOfNow(event).summary();
  }

  /** Starts the given game, or the next one due, and returns its id. */
  tipOff(eventId = this.nextUp()?.id, headStart = 0) {
    if (eventId) {
      this.overrides.set(eventId, {tipoffAt: this.now() - headStart});
    }
    return eventId;
  }

  settle(eventId: string, outcome: 'final' | 'postponed') {
    const event = this.recorded(eventId);
    if (event) {
      const due = this.tipoffOf(event);
      this.overrides.set(eventId, {
        outcome,
        tipoffAt: outcome === 'final' ? Math.min(due, this.now()) : due,
      });
    }
  }

  keepOneLive() {
    if (!this.events().some(event => event.status.type.state === 'in')) {
      this.tipOff(
        undefined,
        this.overrides.size === 0 ? FIRST_GAME_HEAD_START : 0,
      );
    }
  }

  private recorded(eventId: string) {
    return this.season.events().find(event => event.id === eventId);
  }

  private nextUp() {
    const playable = this.events().filter(
      event =>
        event.status.type.state === 'pre' && this.season.summary(event.id),
    );
    // Of the next few, the closest game makes the best show.
    return least(sort(playable, event => event.date).slice(0, 3), ({id}) => {
      const [home, away] = this.recorded(id)?.competitions[0].competitors ?? [];
      return Math.abs(Number(home?.score) - Number(away?.score));
    });
  }

  private tipoffOf(event: FeedEvent) {
    return (
      this.overrides.get(event.id)?.tipoffAt ??
      Date.parse(event.date) + this.shift
    );
  }

  private asOfNow(recorded: FeedEvent) {
    const {outcome} = this.overrides.get(recorded.id) ?? {};
    const elapsed = this.now() - this.tipoffOf(recorded);
    const event = {...recorded, date: feedDate(this.tipoffOf(recorded))};
    const whole = () => this.season.summary(recorded.id);
    const rewound = (
      status: FeedStatus,
      scoreBy: (teamId: string, second: number) => number,
    ): FeedEvent => {
      const [competition] = recorded.competitions;
      const competitors = competition.competitors.map(side => ({
        ...side,
        score: String(scoreBy(side.team.id, Infinity)),
        linescores: range(status.period).map(ended => ({
          value:
            scoreBy(side.team.id, periodEnd(ended + 1)) -
            (ended && scoreBy(side.team.id, periodEnd(ended))),
        })),
      }));
      return {...event, status, competitions: [{...competition, competitors}]};
    };

    if (outcome === 'postponed' || elapsed < 0) {
      const status = feedStatus(outcome ? 'POSTPONED' : 'SCHEDULED');
      return {event: rewound(status, () => 0), summary: () => ({boxscore: {}})};
    }
    const progress = !outcome && progressAfter(elapsed, recorded.status.period);
    const played = progress && whole();
    if (!progress || !played) {
      return {event, summary: whole};
    }
    const {summary, scoreBy} = gameSoFar(
      played,
      progress.second,
      periodEnd(recorded.status.period),
    );
    return {event: rewound(progress.status, scoreBy), summary: () => summary};
  }
}
