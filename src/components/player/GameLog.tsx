import {useNavigation} from '@react-navigation/native';
import {mean} from 'd3-array';
import {useState} from 'react';
import {STATS} from '../../../domain/stats/catalogue';
import {COLUMN_NAMES} from '../../../domain/stats/catalogue/boxScoreStats';
import {ratio} from '../../../domain/stats/counts';
import {
  FORM_GAMES,
  seasonHigh,
  splitsOf,
  type Outing,
} from '../../../domain/stats/gameLog';
import {formatValue} from '../../../domain/stats/stat';
import {countOf} from '../../../domain/text';
import {useOutings} from '../../hooks/analytics/useSeason';
import {monthAndDay} from '../../utils/dates';
import {FormChart} from '../charts/FormChart';
import {columnAbout, lineColumns} from '../games/lineColumns';
import {AfterFirstPaint} from '../page/AfterFirstPaint';
import {Card} from '../ui/Card';
import {ChipChoices} from '../ui/Chip';
import {Figures} from '../ui/Figures';
import {Row} from '../ui/Layout';
import {Loaded} from '../ui/States';
import {Table, type Column} from '../ui/Table';
import {Text} from '../ui/Text';
import type {PlayerViewProps} from './Overview';

const MAIN_COUNTS = ['pts', 'reb', 'ast'] as const;

type Split = ReturnType<typeof splitsOf>[number];

const splitColumns = ({season, player}: PlayerViewProps): Column<Split>[] => [
  {title: 'GP', name: 'Games', cell: split => split.games},
  ...MAIN_COUNTS.map((key): Column<Split> => ({
    ...columnAbout(STATS[`${key}PerGame`], season, player),
    cell: split => formatValue('tenths', ratio(split.counts[key], split.games)),
  })),
  {
    ...columnAbout(STATS.fgPct, season, player),
    cell: ({counts}) => formatValue('percent', ratio(counts.fgm, counts.fga)),
  },
];

const opponentOf = (outing: Outing) =>
  `${outing.atHome ? 'vs' : 'at'} ${outing.opponent}`;

function Form({outings}: {outings: Outing[]}) {
  const [key, setKey] = useState<(typeof MAIN_COUNTS)[number]>('pts');
  const [picked, setPicked] = useState(outings.length - 1);
  const values = outings.map(outing => outing.counts[key]);
  const recent = values.slice(-FORM_GAMES);
  const average = (of: number[]) => formatValue('tenths', mean(of) ?? null);
  const sentence = `${average(recent)} ${COLUMN_NAMES[key].label.toLowerCase()} over her last ${countOf(recent.length, 'game')}, against ${average(values)} for the season.`;
  const outing = outings[picked];
  return (
    <Card
      title="Form"
      note={
        outing &&
        `${values[picked]} ${COLUMN_NAMES[key].short} ${opponentOf(outing)} · ${monthAndDay(outing.tipoffAt)}`
      }>
      <FormChart
        values={values}
        picked={picked}
        onPick={setPicked}
        summary={`Game by game: ${sentence}`}
      />
      <Text tone="body">{sentence}</Text>
      <Row wrap>
        <ChipChoices
          choices={MAIN_COUNTS.map(value => ({
            value,
            label: COLUMN_NAMES[value].label,
          }))}
          value={key}
          onChange={setKey}
        />
      </Row>
    </Card>
  );
}

export function GameLog({season, player}: PlayerViewProps) {
  const navigation = useNavigation();
  const open = (outing: Outing) => () =>
    navigation.navigate('Game', {gameId: outing.gameId});
  return (
    <Loaded of={useOutings(season, player)}>
      {outings => (
        <>
          <Form key={outings.length} outings={outings} />
          <Card title="Season highs">
            <Figures
              figures={([...MAIN_COUNTS, 'tpm'] as const).flatMap(key => {
                const best = seasonHigh(outings, key);
                return best
                  ? {
                      value: best.counts[key],
                      label: `${COLUMN_NAMES[key].short}\n${best.counts[key] ? opponentOf(best) : ''}`,
                      onPress: open(best),
                    }
                  : [];
              })}
            />
          </Card>
          <Card title="Splits" note="Per game">
            <Table
              dense
              title="Split"
              items={splitsOf(outings)}
              headOf={split => ({label: split.name})}
              columns={splitColumns({season, player})}
            />
          </Card>
          <AfterFirstPaint>
            <Card title="Game log" note="Slide for more">
              <Table
                title="Game"
                items={outings
                  .map(outing => ({...outing.counts, outing}))
                  .reverse()}
                columns={lineColumns(season, player)}
                headOf={({outing}) => ({
                  label: opponentOf(outing),
                  detail: `${monthAndDay(outing.tipoffAt)} · ${outing.won ? 'W' : 'L'} ${outing.pointsFor}–${outing.pointsAgainst}`,
                  onPress: open(outing),
                })}
              />
            </Card>
          </AfterFirstPaint>
        </>
      )}
    </Loaded>
  );
}
