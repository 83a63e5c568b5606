import {max, range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {area, curveStepAfter} from 'd3-shape';
import {useState} from 'react';
import {Path} from 'react-native-svg';
import {
  periodEnd,
  periodName,
  REGULATION_PERIODS,
  secondsPlayed,
} from '../../../domain/sports/gameClock';
import {flowStory} from '../../../domain/sports/gameFlow';
import type {FlowPoint, Game, TeamBadge} from '../../../domain/sports/models';
import {rivalColors} from '../../styles/teamColors';
import {colors} from '../../styles/tokens';
import {Card} from '../ui/Card';
import {ChartFrame, ChartText, useChartWidth} from './ChartFrame';

const PLOT_HEIGHT = 96;

interface GameFlowChartProps {
  game: Game;
  home: TeamBadge;
  away: TeamBadge;
  flow: FlowPoint[];
}

export function GameFlowChart({game, home, away, flow}: GameFlowChartProps) {
  const frame = useChartWidth();
  const [touched, setTouched] = useState<number>();
  const periods = range(1, Math.max(game.period, REGULATION_PERIODS) + 1);
  const played = secondsPlayed(game.period, game.clock);
  const widest = Math.max(8, max(flow, point => Math.abs(point.homeLead)) ?? 0);
  const x = scaleLinear([0, periodEnd(periods.length)], [0, frame.width]).clamp(
    true,
  );
  const y = scaleLinear([-widest, widest], [PLOT_HEIGHT, 0]);
  const leadAt = (second: number) =>
    flow.filter(point => point.second <= second).at(-1)?.homeLead ?? 0;
  const points = [
    {second: 0, homeLead: 0},
    ...flow,
    {
      second: Math.max(played, flow.at(-1)?.second ?? 0),
      homeLead: leadAt(Infinity),
    },
  ];
  const fillOf = (side: (lead: number, level: number) => number) =>
    area<FlowPoint>(
      point => x(point.second),
      y(0),
      point => y(side(point.homeLead, 0)),
    ).curve(curveStepAfter)(points) ?? '';
  const [awayColor, homeColor] = rivalColors(away.color, home.color);
  const {biggestLead, leadChanges} = flowStory(flow, {
    home: home.shortName,
    away: away.shortName,
  });

  function describe(second: number) {
    const lead = leadAt(second);
    const period = periodName(
      periods.find(one => second <= periodEnd(one)) ?? 1,
    );
    return `${period} · ${lead ? `${(lead > 0 ? home : away).shortName} by ${Math.abs(lead)}` : 'Tied'}`;
  }

  return (
    <Card
      title="Game flow"
      note={touched === undefined ? biggestLead : describe(touched)}>
      <ChartFrame
        {...frame}
        height={PLOT_HEIGHT + 18}
        summary={`Game flow: ${biggestLead} at most, with ${leadChanges}.`}
        onTouch={at => setTouched(Math.min(played, x.invert(at)))}>
        <Path
          d={`M0 ${y(0)}H${frame.width}${periods
            .slice(0, -1)
            .map(period => `M${x(periodEnd(period))} 0V${PLOT_HEIGHT}`)
            .join('')}`}
          stroke={colors.outline}
        />
        <Path d={fillOf(Math.max)} fill={homeColor} />
        <Path d={fillOf(Math.min)} fill={awayColor} />
        {touched !== undefined && (
          <Path d={`M${x(touched)} 0V${PLOT_HEIGHT}`} stroke={colors.primary} />
        )}
        <ChartText y={11} fill={homeColor}>
          {home.abbreviation}
        </ChartText>
        <ChartText y={PLOT_HEIGHT} fill={awayColor}>
          {away.abbreviation}
        </ChartText>
        {periods.map(period => (
          <ChartText
            key={period}
            x={x((periodEnd(period - 1) + periodEnd(period)) / 2)}
            y={PLOT_HEIGHT + 15}
            textAnchor="middle">
            {periodName(period)}
          </ChartText>
        ))}
      </ChartFrame>
    </Card>
  );
}
