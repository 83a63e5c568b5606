import {extent, least} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {clamp, uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import {Circle, Path} from 'react-native-svg';
import {directionOf, type Dot, type Plot} from '../../../domain/stats/explore';
import {formatValue, type Stat} from '../../../domain/stats/stat';
import {countOf, listInWords, surname} from '../../../domain/text';
import {colors, fonts} from '../../styles/tokens';
import {ChartFrame, ChartText, dotsPath, useChartWidth} from './ChartFrame';

const HEIGHT = 310;
const MARGIN = {left: 36, right: 8, top: 26, bottom: 46};
const CROWDED = 600;

interface ScatterPlotProps {
  plot: Plot;
  across: Stat;
  up: Stat;
  picked: Dot | undefined;
  followed: ReadonlySet<string>;
  onPick(dot: Dot): void;
}

export function ScatterPlot({
  plot,
  across,
  up,
  picked,
  followed,
  onPick,
}: ScatterPlotProps) {
  const frame = useChartWidth();
  const {width} = frame;
  const {dots, centre, quadrants, standouts} = plot;
  const {x, y, layers} = useMemo(() => {
    const scaleOf = (stat: Stat, axis: 'x' | 'y', range: number[]) =>
      scaleLinear(
        extent([centre, ...dots], dot => dot[axis]) as [number, number],
        directionOf(stat) > 0 ? range : range.reverse(),
      );
    const scales = {
      x: scaleOf(across, 'x', [MARGIN.left + 8, width - MARGIN.right]),
      y: scaleOf(up, 'y', [HEIGHT - MARGIN.bottom, MARGIN.top]),
    };
    // Dots that land on one another are drawn once.
    const pathOf = (some: Dot[]) =>
      dotsPath(
        uniqBy(
          some.map(dot => [scales.x(dot.x), scales.y(dot.y)] as const),
          ([left, top]) => Math.round(left / 2) * HEIGHT + Math.round(top / 2),
        ),
      );
    return {
      ...scales,
      layers: [
        {
          d: pathOf(dots),
          stroke: colors.faint,
          strokeWidth: dots.length > CROWDED ? 3.5 : 7,
        },
        {d: pathOf(standouts), stroke: colors.accent, strokeWidth: 8},
        {
          d: pathOf(dots.filter(dot => followed.has(dot.player.id))),
          stroke: colors.link,
          strokeWidth: 8,
        },
      ],
    };
  }, [across, centre, dots, followed, standouts, up, width]);
  const tickText = (stat: Stat, tick: number) =>
    formatValue(stat.format, tick).replace(/\.0+(?=%|$)/, '');
  const floor = HEIGHT - 20;
  const best = standouts.length
    ? ` Furthest toward “${quadrants[1]}”: ${listInWords(standouts.map(dot => dot.player.name))}.`
    : '';

  return (
    <ChartFrame
      {...frame}
      height={HEIGHT}
      summary={`${up.name} against ${across.name} for ${countOf(dots.length, 'player')}.${best}`}
      onTouch={(left, top) =>
        onPick(least(dots, dot => Math.hypot(x(dot.x) - left, y(dot.y) - top))!)
      }>
      <Path
        d={`M${MARGIN.left} 0V${floor}H${width}`}
        stroke={colors.outline}
        fill="none"
      />
      <Path
        d={`M${x(centre.x)} ${MARGIN.top - 8}V${floor - 20}M${MARGIN.left} ${y(centre.y)}H${width}`}
        stroke={colors.faint}
        strokeDasharray="3 3"
      />
      {x.ticks(4).map(tick => (
        <ChartText
          key={tick}
          x={Math.min(x(tick), width - 14)}
          y={HEIGHT - 4}
          textAnchor="middle">
          {tickText(across, tick)}
        </ChartText>
      ))}
      {y.ticks(5).map(tick => (
        <ChartText
          key={tick}
          x={MARGIN.left - 5}
          y={y(tick) + 4}
          textAnchor="end">
          {tickText(up, tick)}
        </ChartText>
      ))}
      {layers.map(layer => (
        <Path key={layer.stroke} {...layer} strokeLinecap="round" />
      ))}
      {quadrants.map((name, index) => (
        <ChartText
          key={index}
          x={index % 2 ? width : MARGIN.left + 6}
          y={index < 2 ? 11 : floor - 6}
          textAnchor={index % 2 ? 'end' : 'start'}
          fill={index === 1 ? colors.accent : colors.muted}>
          {name}
        </ChartText>
      ))}
      {picked && (
        <>
          <Circle
            cx={x(picked.x)}
            cy={y(picked.y)}
            r={7}
            stroke={colors.primary}
            strokeWidth={2}
            fill="none"
          />
          <ChartText
            x={x(picked.x) + (x(picked.x) > width / 2 ? -11 : 11)}
            y={clamp(y(picked.y) + 4, MARGIN.top, floor)}
            textAnchor={x(picked.x) > width / 2 ? 'end' : 'start'}
            fill={colors.primary}
            fontFamily={fonts.bold}>
            {surname(picked.player.name)}
          </ChartText>
        </>
      )}
    </ChartFrame>
  );
}
