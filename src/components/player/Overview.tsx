import {useState} from 'react';
import {QUALIFYING_MINUTES} from '../../../domain/limits';
import {STATS} from '../../../domain/stats/catalogue';
import {percentileOf} from '../../../domain/stats/ranking';
import {
  POSITION_GROUPS,
  positionGroupOf,
  type PlayerSeason,
  type Season,
} from '../../../domain/stats/season';
import {NO_VALUE, showStat} from '../../../domain/stats/stat';
import {scoutingSummary, SKILLS} from '../../../domain/stats/words/scouting';
import {useOpenAnalytics} from '../../hooks/analytics/useOpenAnalytics';
import {colors} from '../../styles/tokens';
import {RankBar} from '../analytics/RankBar';
import {SimilarPlayers} from '../analytics/SimilarPlayers';
import {explainStat} from '../analytics/StatExplainer';
import {Bar} from '../charts/Bar';
import {AfterFirstPaint} from '../page/AfterFirstPaint';
import {Card} from '../ui/Card';
import {Figures} from '../ui/Figures';
import {Rule, Stack} from '../ui/Layout';
import {Caption, Text} from '../ui/Text';

const HEADLINES = [
  STATS.ptsPerGame,
  STATS.rebPerGame,
  STATS.astPerGame,
  STATS.minutesPerGame,
];

export interface PlayerViewProps {
  season: Season;
  player: PlayerSeason;
}

function Percentiles({season, player}: PlayerViewProps) {
  const [byPosition, setByPosition] = useState(false);
  const group = positionGroupOf(player.position);
  const peers = group && POSITION_GROUPS[group].toLowerCase();
  return (
    <Card
      title={`Against ${byPosition ? peers : 'the league'}`}
      action={
        group && {
          label: `Show ${byPosition ? 'league' : peers}`,
          onPress: () => setByPosition(!byPosition),
        }
      }>
      <Stack>
        {SKILLS.map(({label, stat: id, unit}) => {
          const percentile = percentileOf(
            season,
            STATS[id],
            player,
            byPosition ? group : undefined,
          );
          return (
            <RankBar
              key={id}
              label={label}
              value={`${showStat(STATS[id], season, player.stints)} ${percentile === null ? '· too few to rank' : unit}`}
              rank={String(percentile ?? NO_VALUE)}
              share={(percentile ?? 0) / 100}
              onPress={() => explainStat(STATS[id], season, player)}
            />
          );
        })}
      </Stack>
      <Caption>
        Percentiles: 90 means better than 90 in 100. Tap a stat to learn it.
      </Caption>
    </Card>
  );
}

export function Overview({season, player}: PlayerViewProps) {
  const {openComparison} = useOpenAnalytics(season.key);
  return (
    <>
      <Card>
        <Figures
          figures={HEADLINES.map(stat => ({
            label: stat.short,
            value: showStat(stat, season, player.stints),
            onPress: () => explainStat(stat, season, player),
          }))}
        />
        <Rule />
        <Text tone="body">{scoutingSummary(season, player)}</Text>
        {!player.qualified && (
          <Bar
            share={player.minutes / QUALIFYING_MINUTES}
            color={colors.accent}
          />
        )}
      </Card>
      {player.qualified && <Percentiles season={season} player={player} />}
      <AfterFirstPaint>
        <SimilarPlayers
          season={season}
          player={player}
          onCompare={openComparison}
        />
      </AfterFirstPaint>
    </>
  );
}
