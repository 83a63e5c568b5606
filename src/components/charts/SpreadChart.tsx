import {extent, least, max} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {clamp} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {Line, Path} from 'react-native-svg';
import type {Rated} from '../../../domain/stats/ranking';
import {formatValue, type Stat} from '../../../domain/stats/stat';
import {countOf} from '../../../domain/text';
import {colors} from '../../styles/tokens';
import {ChartFrame, ChartText, dotsPath, useChartWidth} from './ChartFrame';

const PLOT_HEIGHT = 64;
const COLUMN = 8;
const DOT = 5;
const TALLEST_STACK = 11;
const HIGHLIGHTED = 5;

/** Stacks players by value. In a big league, a dot stands for several. */
function stack(rows: readonly Rated[], x: (value: number) => number) {
  const counts = new Map<number, number>();
  const tops = new Map<number, number>();
  rows.forEach(({value}, place) => {
    const column = Math.round(x(value) / COLUMN) * COLUMN;
    counts.set(column, (counts.get(column) ?? 0) + 1);
    if (place < HIGHLIGHTED) {
      tops.set(column, counts.get(column)!);
    }
  });
  const perDot = Math.max(1, (max(counts.values()) ?? 0) / TALLEST_STACK);
  const pathOf = (heights: Map<number, number>) =>
    dotsPath(
      [...heights].flatMap(([column, count]) =>
        Array.from(
          {length: Math.ceil(count / perDot)},
          (_, level) =>
            [column, PLOT_HEIGHT - DOT - level * (DOT + 0.5)] as const,
        ),
      ),
    );
  return {all: pathOf(counts), top: pathOf(tops)};
}

interface SpreadChartProps {
  stat: Stat;
  /** Best first. */
  rows: readonly Rated[];
  average: number;
}

export function SpreadChart({stat, rows, average}: SpreadChartProps) {
  const frame = useChartWidth();
  const {width} = frame;
  const [touch, setTouch] = useState<{rows: typeof rows; row?: Rated}>();
  const touched = touch?.rows === rows ? touch.row : undefined;
  const {x, all, top} = useMemo(() => {
    const ends = extent([
      rows[0]?.value ?? average,
      rows.at(-1)?.value ?? average,
      average,
    ]) as [number, number];
    const scale = scaleLinear(
      ends,
      stat.better === 'lower'
        ? [width - COLUMN, COLUMN]
        : [COLUMN, width - COLUMN],
    );
    return {x: scale, ...stack(rows, scale)};
  }, [average, rows, stat, width]);
  const show = (value = average) => formatValue(stat.format, value);
  const marker = x(touched?.value ?? average);
  const textY = PLOT_HEIGHT + 16;

  return (
    <ChartFrame
      {...frame}
      height={PLOT_HEIGHT + 20}
      summary={`${stat.name} runs from ${show(rows[0]?.value)} to ${show(rows.at(-1)?.value)} across ${countOf(rows.length, 'player')}. The league average is ${show()}.`}
      onTouch={at =>
        setTouch({rows, row: least(rows, row => Math.abs(x(row.value) - at))})
      }>
      <Path
        d={all}
        stroke={colors.faint}
        strokeWidth={DOT}
        strokeLinecap="round"
      />
      <Path
        d={top}
        stroke={colors.accent}
        strokeWidth={DOT + 0.5}
        strokeLinecap="round"
      />
      <Line
        x1={marker}
        x2={marker}
        y1={0}
        y2={PLOT_HEIGHT}
        stroke={colors.primary}
        strokeDasharray="3 3"
      />
      <ChartText
        x={clamp(marker, 130, width - 100)}
        y={textY}
        textAnchor="middle"
        fill={colors.body}>
        {`${touched?.player.name ?? 'League'} ${show(touched?.value)}`}
      </ChartText>
      {!touched && (
        <>
          <ChartText y={textY}>{countOf(rows.length, 'player')}</ChartText>
          <ChartText
            x={width}
            y={textY}
            textAnchor="end"
            fill={
              colors.accent
            }>{`Top ${Math.min(HIGHLIGHTED, rows.length)}`}</ChartText>
        </>
      )}
    </ChartFrame>
  );
}
