import {useNavigation} from '@react-navigation/native';
import {sort} from 'd3-array';
import {useState} from 'react';
import type {BoxLine, TeamBadge} from '../../../domain/sports/models';
import {STATS} from '../../../domain/stats/catalogue';
import {ratio, sumCounts, type CountKey} from '../../../domain/stats/counts';
import type {Season} from '../../../domain/stats/season';
import {dotted, initialAndSurname} from '../../../domain/text';
import {rivalColors} from '../../styles/teamColors';
import {MirroredBars} from '../charts/MirroredBars';
import {closeAnd} from '../sheets/sheet';
import {Card} from '../ui/Card';
import {PillSwitch} from '../ui/PillSwitch';
import {Table} from '../ui/Table';
import {lineColumns} from './lineColumns';

interface BoxScoreViewProps {
  home: TeamBadge;
  away: TeamBadge;
  lines: BoxLine[];
  season?: Season;
}

const SHOOTING: [string, CountKey, CountKey][] = [
  ['Field goals', 'fgm', 'fga'],
  ['Threes', 'tpm', 'tpa'],
  ['Free throws', 'ftm', 'fta'],
];

function TeamTotals({home, away, lines}: BoxScoreViewProps) {
  const totals = [away, home].map(team =>
    sumCounts(lines.filter(line => line.teamId === team.id)),
  );
  const bars = (
    label: string,
    sides: {text: string; share: number}[],
    best = Math.max,
  ) => (
    <MirroredBars
      key={label}
      label={label}
      tints={rivalColors(away.color, home.color)}
      sides={sides.map(side => ({
        ...side,
        leads: side.share === best(...sides.map(one => one.share)),
      }))}
    />
  );
  return [
    ...SHOOTING.map(([label, made, tried]) =>
      bars(
        label,
        totals.map(counts => ({
          text: `${counts[made]}-${counts[tried]}`,
          share: ratio(counts[made], counts[tried]) ?? 0,
        })),
      ),
    ),
    ...(['reb', 'oreb', 'ast', 'stl', 'blk', 'tov', 'pf'] as const).map(key => {
      const {label, better} = STATS[`${key}Total`];
      const both = sumCounts(totals)[key];
      return bars(
        label,
        totals.map(counts => ({
          text: String(counts[key]),
          share: ratio(counts[key], both) ?? 0,
        })),
        better === 'lower' ? Math.min : Math.max,
      );
    }),
  ];
}

export function BoxScoreView(props: BoxScoreViewProps) {
  const navigation = useNavigation();
  const [view, setView] = useState<'away' | 'home' | 'teams'>('away');
  const {home, away, lines, season} = props;
  return (
    <>
      <PillSwitch
        options={{
          away: away.shortName,
          home: home.shortName,
          teams: 'Team stats',
        }}
        value={view}
        onChange={setView}
      />
      <Card>
        {view === 'teams' ? (
          <TeamTotals {...props} />
        ) : (
          <Table
            title="Box score"
            items={sort(
              lines.filter(line => line.teamId === props[view].id),
              line => !line.starter,
              line => -line.minutes,
            )}
            columns={lineColumns(season)}
            headOf={({name, position, starter, playerId}) => ({
              label: initialAndSurname(name),
              detail: dotted(position, starter ? 'Starter' : 'Bench'),
              onPress: playerId
                ? closeAnd(() =>
                    navigation.navigate('Player', {
                      playerId,
                      season: season?.key.season,
                    }),
                  )
                : undefined,
            })}
          />
        )}
      </Card>
    </>
  );
}
