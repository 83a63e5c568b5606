import {isEqual} from 'es-toolkit';
import {MAX_STREAM_DELAY_SECONDS} from '../limits';
import {isUpcoming, scorelineOf} from '../sports/gameStatus';
import type {BoxLine, Game} from '../sports/models';
import {MINUTE, SECOND, type Millis} from '../time';
import type {ChatRoom, RoomState, ScoreFrame} from './models';
import {momentsOf, type Moment} from './moments';

const FRAMES_KEPT_FOR = MAX_STREAM_DELAY_SECONDS * SECOND + MINUTE;

function stateOf(game: Game): RoomState {
  if (game.status === 'live') {
    return 'open';
  }
  return isUpcoming(game) ? 'waiting' : 'archived';
}

function withFrame(frames: ScoreFrame[], game: Game, now: Millis) {
  const newest = frames.at(-1);
  if (newest && isEqual(scorelineOf(newest), scorelineOf(game))) {
    return frames;
  }
  // A frame stays until the one that replaced it is too old to be held back.
  return [...frames, {...scorelineOf(game), at: now}].filter(
    (_, index, all) => (all[index + 1]?.at ?? now) > now - FRAMES_KEPT_FOR,
  );
}

/** The room as the game now stands, and the moments that it has yet to hear of. */
export function advanceRoom(
  stored: ChatRoom | null,
  game: Game,
  lines: readonly BoxLine[],
  now: Millis,
): {room: ChatRoom; moments: Moment[]} {
  const {frames = [], postedMoments = []} = stored ?? {};
  const moments = momentsOf(frames.at(-1), game, lines).filter(
    moment => !postedMoments.includes(moment.key),
  );
  return {
    moments,
    room: {
      id: game.id,
      season: game.season,
      state: stateOf(game),
      tipoffAt: game.tipoffAt,
      home: game.home,
      away: game.away,
      frames: withFrame(frames, game, now),
      postedMoments: [...postedMoments, ...moments.map(moment => moment.key)],
      moderatorWaitSeconds: stored?.moderatorWaitSeconds ?? 0,
      crowdWaitSeconds: stored?.crowdWaitSeconds ?? 0,
    },
  };
}
