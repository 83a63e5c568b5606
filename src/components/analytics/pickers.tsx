import {sort} from 'd3-array';
import {ALL_STATS} from '../../../domain/stats/catalogue';
import type {PlayerSeason} from '../../../domain/stats/season';
import {STAT_GROUPS, type Stat} from '../../../domain/stats/stat';
import {showPicker} from '../sheets/Picker';
import {PlayerAvatar, playerDetail} from './PlayerRow';

const STAT_CHOICES = ALL_STATS.map(stat => ({
  value: stat,
  label: stat.name,
  detail: `${STAT_GROUPS[stat.group]} · ${stat.short}`,
}));

export const pickStat = (
  title: string,
  value: Stat,
  onPick: (stat: Stat) => void,
) => showPicker({title, value, onPick, choices: STAT_CHOICES});

export const pickPlayer = (
  title: string,
  among: readonly PlayerSeason[],
  onPick: (player: PlayerSeason) => void,
) =>
  showPicker({
    title,
    onPick,
    choices: sort(among, player => -player.minutes).map(player => ({
      value: player,
      label: player.name,
      detail: playerDetail(player),
      leading: <PlayerAvatar player={player} />,
    })),
  });
