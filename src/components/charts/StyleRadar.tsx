import {leastIndex} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {curveLinearClosed, line, pointRadial} from 'd3-shape';
import {upperFirst} from 'es-toolkit';
import {Path} from 'react-native-svg';
import type {Season} from '../../../domain/stats/season';
import {
  STYLE_STATS,
  styleOf,
  type StyleStatId,
} from '../../../domain/stats/similarity';
import {TRAITS} from '../../../domain/stats/words/likeness';
import type {Pair} from '../../../domain/stats/words/verdict';
import {colors, PAIR_COLORS} from '../../styles/tokens';
import {ChartFrame, ChartText, useChartWidth} from './ChartFrame';

interface StyleRadarProps {
  season: Season;
  pair: Pair;
  summary: string;
  picked: StyleStatId;
  onPick(stat: StyleStatId): void;
}

/** All eight terms of the similarity vector. The dashed ring is the league's average. */
export function StyleRadar({
  season,
  pair,
  summary,
  picked,
  onPick,
}: StyleRadarProps) {
  const frame = useChartWidth();
  const reach = Math.min(120, frame.width / 2 - 68);
  const height = 2 * reach + 48;
  const radiusOf = scaleLinear([-2.5, 3], [0, reach]).clamp(true);
  const spot = (index: number, distance: number): [number, number] => {
    const [x, y] = pointRadial(
      (index / STYLE_STATS.length) * 2 * Math.PI,
      distance,
    );
    return [x + frame.width / 2, y + height / 2];
  };
  const outline = (scores: number[]) =>
    line().curve(curveLinearClosed)(
      scores.map((z, index) => spot(index, radiusOf(z))),
    ) ?? '';
  const ring = (z: number) => outline(STYLE_STATS.map(() => z));
  const tips = STYLE_STATS.map((_, index) => spot(index, reach + 8));

  return (
    <ChartFrame
      {...frame}
      height={height}
      summary={summary}
      onTouch={(x, y) =>
        onPick(
          STYLE_STATS[
            leastIndex(tips, tip => Math.hypot(tip[0] - x, tip[1] - y)) ?? 0
          ]!,
        )
      }>
      <Path
        d={
          ring(3) +
          STYLE_STATS.map(
            (_, index) => `M${spot(index, 0)}L${spot(index, reach)}`,
          ).join('')
        }
        stroke={colors.outline}
        fill="none"
      />
      <Path
        d={ring(0)}
        stroke={colors.muted}
        strokeDasharray="3 3"
        fill="none"
      />
      {pair.map((player, side) => (
        <Path
          key={player.id}
          d={outline(styleOf(season, player))}
          stroke={PAIR_COLORS[side]}
          strokeWidth={2}
          strokeLinejoin="round"
          fill={PAIR_COLORS[side]}
          fillOpacity={0.16}
        />
      ))}
      {STYLE_STATS.map((id, index) => {
        const [x, y] = tips[index]!;
        const lean = Math.sign(Math.round(x - frame.width / 2));
        return (
          <ChartText
            key={id}
            x={x}
            y={y + 4 + (y - height / 2) / 20}
            textAnchor={(['end', 'middle', 'start'] as const)[lean + 1]}
            fill={id === picked ? colors.primary : colors.muted}>
            {upperFirst(TRAITS[id].noun.replace('share of ', ''))}
          </ChartText>
        );
      })}
    </ChartFrame>
  );
}
