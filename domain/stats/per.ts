import {sum} from 'd3-array';
import {playsUsed, ratio, sumCounts} from './counts';
import {paceOf} from './possessions';
import type {Season, Stint} from './season';

const LEAGUE_MEAN = 15;

const share = (top: number, bottom: number) => ratio(top, bottom) ?? 0;

function perModel(season: Season) {
  const lg = sumCounts(season.teams.map(side => side.own));
  const leaguePace = paceOf({
    own: lg,
    possessions: sum(season.teams, side => side.possessions),
  });
  const factor =
    2 / 3 - share(share(0.5 * lg.ast, lg.fgm), share(2 * lg.fgm, lg.ftm));
  const possessionValue = share(lg.pts, playsUsed(lg) - lg.oreb);
  const defensiveShare = share(lg.dreb, lg.reb);
  const foulCost = share(lg.ftm - 0.44 * possessionValue * lg.fta, lg.pf);

  function credit(s: Stint): number {
    const assisted = share(s.side.own.ast, s.side.own.fgm);
    const possessionsWon =
      (1 - defensiveShare) * s.dreb + defensiveShare * (s.oreb + s.blk) + s.stl;
    const possessionsLost =
      s.tov +
      defensiveShare * (s.fga - s.fgm) +
      0.44 * (0.44 + 0.56 * defensiveShare) * (s.fta - s.ftm);
    return (
      s.tpm +
      (2 / 3) * s.ast +
      (2 - factor * assisted) * s.fgm +
      0.5 * s.ftm * (2 - assisted / 3) +
      possessionValue * (possessionsWon - possessionsLost) -
      s.pf * foulCost
    );
  }
  const paceFactor = (s: Stint) => share(leaguePace ?? 0, paceOf(s.side) ?? 0);

  const stints = season.players.flatMap(player => player.stints);
  const scale = share(
    LEAGUE_MEAN * sum(stints, s => s.minutes),
    sum(stints, s => credit(s) * paceFactor(s)),
  );
  return {credit, paceFactor, scale};
}

/** PER is credit × pace factor × scale, for each minute played. */
export function perTerms(season: Season, stint: Stint) {
  const model = season.remember('per', () => perModel(season));
  return {
    credit: model.credit(stint),
    paceFactor: model.paceFactor(stint),
    scale: model.scale,
  };
}
