import {ratio, type Counts} from './counts';

export const offensiveReboundShare = (own: Counts, against: Counts) =>
  ratio(own.oreb, own.oreb + against.dreb);

function oneSide(own: Counts, against: Counts): number {
  const regained = offensiveReboundShare(own, against) ?? 0;
  return (
    own.fga + 0.4 * own.fta - 1.07 * regained * (own.fga - own.fgm) + own.tov
  );
}

export const possessions = (own: Counts, against: Counts) =>
  (oneSide(own, against) + oneSide(against, own)) / 2;

/** Minutes of play: five players share each one. */
export const gameMinutes = (own: Counts) => own.minutes / 5;

export const paceOf = (side: {own: Counts; possessions: number}) =>
  ratio(40 * side.possessions, gameMinutes(side.own));
