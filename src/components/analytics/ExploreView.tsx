import {useMemo, useState} from 'react';
import {STATS} from '../../../domain/stats/catalogue';
import {
  plotOf,
  questionFor,
  QUESTIONS,
  type Dot,
} from '../../../domain/stats/explore';
import type {Season} from '../../../domain/stats/season';
import {formatValue, type Stat} from '../../../domain/stats/stat';
import {dotted} from '../../../domain/text';
import {useFollows} from '../../hooks/account/useFollows';
import {
  choose,
  useAnalyticsChoices,
} from '../../hooks/analytics/useAnalyticsChoices';
import {useOpenAnalytics} from '../../hooks/analytics/useOpenAnalytics';
import {colors} from '../../styles/tokens';
import {ScatterPlot} from '../charts/ScatterPlot';
import {Page} from '../page/Page';
import {showPicker} from '../sheets/Picker';
import {IconButton} from '../ui/Button';
import {Card, Section} from '../ui/Card';
import {Chip} from '../ui/Chip';
import {ChevronDown, ChevronRight, Info, Search} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';
import {NobodyQualifies} from './NobodyQualifies';
import {pickPlayer, pickStat} from './pickers';
import {PlayerRow} from './PlayerRow';
import {explainStat} from './StatExplainer';
import {StatsThrough} from './StatsThrough';

const AXES = {up: 'Up', across: 'Across'} as const;

const withUnit = (stat: Stat, value: number) =>
  `${formatValue(stat.format, value)} ${stat.short.replace('%', '')}`;

function AxisRow({axis, season}: {axis: keyof typeof AXES; season: Season}) {
  const stat = useAnalyticsChoices(choices => choices[axis]);
  return (
    <Row>
      <Row fill wrap>
        <Chip
          icon={ChevronDown}
          text={`${AXES[axis]}: ${stat.name}`}
          onPress={() =>
            pickStat(AXES[axis], stat, picked => choose({[axis]: picked}))
          }
        />
      </Row>
      <IconButton
        icon={Info}
        tone="muted"
        size={20}
        label={`About ${stat.name}`}
        onPress={() => explainStat(stat, season)}
      />
    </Row>
  );
}

export function ExploreView({season}: {season: Season}) {
  const {across, up, filter} = useAnalyticsChoices();
  const {ids: followed} = useFollows();
  const {openPlayer} = useOpenAnalytics(season.key);
  const [pickedId, setPickedId] = useState<string>();
  const plot = useMemo(
    () => plotOf(season, across, up, filter),
    [across, filter, season, up],
  );
  const picked =
    plot.dots.find(dot => dot.player.id === pickedId) ?? plot.standouts[0];
  const question = questionFor(across, up);
  const title = question?.ask ?? 'Your own question';

  const pickQuestion = () =>
    showPicker({
      title: 'Ask a question',
      value: question,
      choices: QUESTIONS.map(value => ({value, label: value.ask})),
      onPick: ({x, y}) => choose({across: STATS[x], up: STATS[y]}),
    });
  const find = () =>
    pickPlayer(
      'Find a player',
      plot.dots.map(dot => dot.player),
      player => setPickedId(player.id),
    );
  const rowOf = ({player, x, y}: Dot) => (
    <PlayerRow
      key={player.id}
      player={player}
      detail={dotted(
        player.team.abbreviation,
        withUnit(across, x),
        withUnit(up, y),
      )}
      followed={followed.has(player.id)}
      trailing={<ChevronRight size={18} color={colors.muted} />}
      onPress={() => openPlayer(player.id)}
    />
  );

  return (
    <Page>
      <Card>
        <Row gap="xs">
          <Stack fill>
            <Tap row label={`Question: ${title}`} onPress={pickQuestion}>
              <Text size="lead" weight="bold" lines={3}>
                {title}
              </Text>
              <ChevronDown size={18} color={colors.body} />
            </Tap>
          </Stack>
          <IconButton
            icon={Search}
            tone="muted"
            size={20}
            label="Find a player"
            onPress={find}
          />
        </Row>
        {plot.dots.length > 0 ? (
          <ScatterPlot
            plot={plot}
            across={across}
            up={up}
            picked={picked}
            followed={followed}
            onPick={dot => setPickedId(dot.player.id)}
          />
        ) : (
          <NobodyQualifies />
        )}
        <Stack>
          {picked && rowOf(picked)}
          <AxisRow axis="up" season={season} />
          <AxisRow axis="across" season={season} />
        </Stack>
        <Caption>
          Tap a dot to see who it is. The dashed lines are league averages;
          players you follow are blue.
        </Caption>
      </Card>
      {plot.standouts.length > 0 && (
        <Section title="Who stands out" note={plot.quadrants[1]}>
          <Stack>{plot.standouts.map(rowOf)}</Stack>
        </Section>
      )}
      <StatsThrough season={season} />
    </Page>
  );
}
