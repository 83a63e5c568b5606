import {scaleLinear} from 'd3-scale';
import {G, Path} from 'react-native-svg';
import {
  COURT,
  zoneOf,
  type ZoneId,
  type ZoneReading,
  type ZoneVerdict,
} from '../../../domain/stats/shots';
import {paletteOf} from '../../styles/teamColors';
import {colors, fonts} from '../../styles/tokens';
import {ChartFrame, ChartText, useChartWidth} from './ChartFrame';
import {COURT_DEPTH, ZONE_SHAPES} from './court';

const LOOKS: Record<ZoneVerdict, {fill: string; mark: string}> = {
  above: {fill: paletteOf(colors.accent).deep, mark: '▲'},
  below: {fill: paletteOf(colors.link).deep, mark: '▼'},
  even: {fill: colors.selected, mark: ''},
  few: {fill: colors.raised, mark: ''},
};

interface ShotMapProps {
  zones: ZoneReading[];
  picked: ZoneId;
  summary: string;
  onPick(zone: ZoneId): void;
}

export function ShotMap({zones, picked, summary, onPick}: ShotMapProps) {
  const frame = useChartWidth();
  const perFoot = frame.width / (2 * COURT.halfWidth);
  const height = (COURT_DEPTH - COURT.baseline) * perFoot;
  const x = scaleLinear([-COURT.halfWidth, COURT.halfWidth], [0, frame.width]);
  const y = scaleLinear([COURT.baseline, COURT_DEPTH], [0, height]);
  const shapes = ZONE_SHAPES.map(shape => ({
    ...shape,
    ...zones.find(zone => zone.id === shape.id)!,
  }));

  function pickAt(left: number, top: number) {
    const spot = {x: x.invert(left), y: y.invert(top)};
    const isThree =
      Math.hypot(spot.x, Math.max(spot.y, COURT.cornerDepth)) > COURT.arc;
    onPick(zoneOf({...spot, isThree, made: false}));
  }

  return (
    <ChartFrame {...frame} height={height} summary={summary} onTouch={pickAt}>
      <G transform={`translate(${x(0)} ${y(0)}) scale(${perFoot})`}>
        {shapes.map(({id, path, verdict}) => (
          <Path
            key={id}
            d={path}
            fill={LOOKS[verdict].fill}
            stroke={colors.card}
            strokeWidth={0.35}
          />
        ))}
        <Path
          d={shapes.find(shape => shape.id === picked)?.path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={0.25}
        />
      </G>
      {shapes.map(({id, label, made, attempts, verdict}) => (
        <G
          key={id}
          transform={`translate(${x(label[0])} ${y(label[1])}) rotate(${id.endsWith('Corner') ? Math.sign(label[0]) * 90 : 0})`}>
          <ChartText
            y={5}
            textAnchor="middle"
            fill={verdict === 'few' ? colors.muted : colors.primary}
            fontFamily={fonts.bold}>
            {verdict === 'few'
              ? `${made} of ${attempts}`
              : `${LOOKS[verdict].mark}${Math.round((100 * made) / attempts)}%`}
          </ChartText>
        </G>
      ))}
    </ChartFrame>
  );
}
