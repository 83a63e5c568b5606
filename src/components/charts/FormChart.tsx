import {max} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {curveMonotoneX, line} from 'd3-shape';
import {clamp} from 'es-toolkit';
import {Line, Path} from 'react-native-svg';
import {rollingAverage} from '../../../domain/stats/gameLog';
import {colors} from '../../styles/tokens';
import {ChartFrame, ChartText, useChartWidth} from './ChartFrame';

const HEIGHT = 120;
const GUTTER = 22;

interface FormChartProps {
  values: number[];
  picked: number;
  summary: string;
  onPick(index: number): void;
}

/** A bar for each game, under the line of her rolling average. */
export function FormChart({values, picked, summary, onPick}: FormChartProps) {
  const frame = useChartWidth();
  const x = scaleLinear([-0.5, values.length - 0.5], [GUTTER, frame.width]);
  const y = scaleLinear(
    [0, Math.max(2, max(values) ?? 0)],
    [HEIGHT - 6, 8],
  ).nice(3);
  const barWidth = Math.min(16, (x(1) - x(0)) * 0.7);
  const bar = (value: number, index: number) =>
    `M${x(index)} ${y(0)}V${y(value) - 1}`;
  const trend = line<number>((_, index) => x(index), y).curve(curveMonotoneX);

  return (
    <ChartFrame
      {...frame}
      height={HEIGHT}
      summary={summary}
      onTouch={at =>
        onPick(clamp(Math.round(x.invert(at)), 0, values.length - 1))
      }>
      {y.ticks(2).flatMap(tick => [
        <Line
          key={`rule ${tick}`}
          x1={GUTTER}
          x2={frame.width}
          y1={y(tick)}
          y2={y(tick)}
          stroke={colors.raised}
        />,
        <ChartText key={tick} y={y(tick) + 4}>
          {String(tick)}
        </ChartText>,
      ])}
      <Path
        d={values.map(bar).join('')}
        stroke={colors.selected}
        strokeWidth={barWidth}
      />
      <Path
        d={bar(values[picked] ?? 0, picked)}
        stroke={colors.body}
        strokeWidth={barWidth}
      />
      <Path
        d={trend(rollingAverage(values)) ?? ''}
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
    </ChartFrame>
  );
}
