import {pick} from 'es-toolkit';
import {useState} from 'react';
import {STATS} from '../../../domain/stats/catalogue';
import {highestValue} from '../../../domain/stats/ranking';
import type {Season} from '../../../domain/stats/season';
import {
  formatValue,
  isShownFor,
  STAT_GROUPS,
  valueOf,
  type Stat,
} from '../../../domain/stats/stat';
import {
  COMPARISONS,
  verdictOf,
  type Basis,
  type Pair,
} from '../../../domain/stats/words/verdict';
import {PAIR_COLORS} from '../../styles/tokens';
import {explainStat} from '../analytics/StatExplainer';
import {MirroredBars} from '../charts/MirroredBars';
import {Card} from '../ui/Card';
import {Stack} from '../ui/Layout';
import {PillSwitch} from '../ui/PillSwitch';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

const BASES = pick(STAT_GROUPS, ['perGame', 'per36', 'advanced']);

export interface PairProps {
  season: Season;
  pair: Pair;
}

export function ComparedStat({
  season,
  pair,
  stat,
  label = stat.label,
}: PairProps & {stat: Stat; label?: string}) {
  const values = pair.map(player =>
    isShownFor(stat, player) ? valueOf(stat, season, player.stints) : null,
  );
  const known = values.filter(value => value !== null);
  const best = formatValue(
    stat.format,
    stat.better === 'lower' ? Math.min(...known) : Math.max(...known),
  );
  const full = Math.max(highestValue(season, stat), ...known) || 1;
  const sides = values.map(value => {
    const text = formatValue(stat.format, value);
    return {text, share: (value ?? 0) / full, leads: text === best};
  });
  return (
    <Tap
      label={`${stat.name}: ${pair.map((player, side) => `${player.name} ${sides[side]?.text}`).join(', ')}`}
      onPress={() => explainStat(stat, season, ...pair)}>
      <MirroredBars
        label={stat.better === 'lower' ? `${label} · lower is better` : label}
        sides={sides}
      />
    </Tap>
  );
}

export function SideBySide({season, pair}: PairProps) {
  const [chosen, setChosen] = useState<Basis>();
  const basis =
    chosen ?? (pair.every(player => player.qualified) ? 'per36' : 'perGame');
  return (
    <>
      <Card>
        <Text tone="body">
          {verdictOf(season, pair, basis).map(({text, side}, index) =>
            side === undefined ? (
              text
            ) : (
              <Text key={index} weight="bold" color={PAIR_COLORS[side]}>
                {text}
              </Text>
            ),
          )}
        </Text>
      </Card>
      <PillSwitch options={BASES} value={basis} onChange={setChosen} />
      <Card>
        <Stack role="group" aria-label="Side-by-side chart">
          {COMPARISONS[basis].map((id, row) => (
            <ComparedStat
              key={row}
              season={season}
              pair={pair}
              stat={STATS[id]}
            />
          ))}
        </Stack>
        <Caption align="center">
          A full bar is the league’s highest. Tap a stat to learn it.
        </Caption>
      </Card>
    </>
  );
}
