import type {ReactNode} from 'react';
import {QUALIFYING_MINUTES} from '../../../domain/limits';
import type {TeamStat} from '../../../domain/stats/catalogue/teamStats';
import {
  benchmarksOf,
  rankedBy,
  withPlaces,
} from '../../../domain/stats/ranking';
import type {
  PlayerSeason,
  Season,
  TeamSeason,
} from '../../../domain/stats/season';
import {
  formatValue,
  showStat,
  type Explained,
  type Stat,
} from '../../../domain/stats/stat';
import {teamsRankedBy} from '../../../domain/stats/words/teamSummary';
import {
  legendOf,
  stintTerms,
  teamTerms,
  workThrough,
} from '../../../domain/stats/workings';
import {ordinal, withCommas} from '../../../domain/text';
import {showSheet} from '../sheets/sheet';
import {Card} from '../ui/Card';
import {Figures} from '../ui/Figures';
import {Caption, Text} from '../ui/Text';
import {StatsThrough} from './StatsThrough';

const DIRECTIONS = {
  higher: 'Higher is better',
  lower: 'Lower is better',
  neither: 'A role, not a grade',
};

const placeAmong = (place: number | undefined, count: number) =>
  place ? `${ordinal(place)} of ${withCommas(count)}` : 'Not ranked';

const Working = ({
  lead = '',
  sum,
  result,
}: {
  lead?: string;
  sum: string;
  result: string;
}) => (
  <Text tone="body">
    {`${lead}${sum} = `}
    <Text weight="bold" tone="accent">
      {result}
    </Text>
  </Text>
);

function showExplanation(
  stat: Explained,
  season: Season,
  ranked: {value: number}[],
  workings: ReactNode,
  smallPrint?: string,
) {
  const {typical, elite} = benchmarksOf(ranked.map(row => row.value));
  showSheet({
    title: stat.name,
    body: (
      <>
        <Text size="lead" tone="body">
          {stat.meaning}
        </Text>
        <Card title="In this season" note={DIRECTIONS[stat.better]}>
          <Figures
            figures={[
              {
                label: 'Typical (the middle)',
                value: formatValue(stat.format, typical),
              },
              {
                label: `${stat.better === 'neither' ? 'Very high' : 'Elite'} (top tenth)`,
                value: formatValue(stat.format, elite),
              },
            ]}
          />
        </Card>
        <Card title="Formula">
          <Text tone="body">{stat.formula}</Text>
          <Caption>
            {legendOf(stat.formula)
              .map(({term, meaning}) => `${term}: ${meaning}`)
              .join(' · ')}
          </Caption>
        </Card>
        {workings}
        {smallPrint ? <Caption>{smallPrint}</Caption> : null}
        <StatsThrough season={season} />
      </>
    ),
  });
}

/** What a stat means, what is typical and elite, and its formula worked through for these players, or for its leader. */
export function explainStat(
  stat: Stat,
  season: Season,
  ...players: PlayerSeason[]
) {
  const ranked = withPlaces(rankedBy(season, stat));
  const examples = players.length
    ? players
    : ranked.slice(0, 1).map(row => row.player);
  const workings = examples.map(player => {
    const wasTraded = player.stints.length > 1;
    return (
      <Card
        key={player.id}
        title={player.name}
        note={placeAmong(
          ranked.find(row => row.player === player)?.place,
          ranked.length,
        )}>
        {player.stints.map(stint => (
          <Working
            key={stint.side.team.id}
            lead={wasTraded ? `${stint.side.team.abbreviation}: ` : ''}
            sum={workThrough(stat.formula, stintTerms(season, stint))}
            result={showStat(stat, season, [stint])}
          />
        ))}
        {wasTraded && (
          <Working
            sum="All her teams together"
            result={showStat(stat, season, player.stints)}
          />
        )}
      </Card>
    );
  });
  const attempts = stat.minimum
    ? ` and ${stat.minimum.count} ${stat.minimum.noun}`
    : '';
  const isEstimate = /\b(T|Credit)\b/.test(stat.formula);
  const source = isEstimate
    ? ' This is Basketball-Reference’s estimate from box scores; a league’s own figure may be defined differently.'
    : '';
  showExplanation(
    stat,
    season,
    ranked,
    workings,
    `A ranking needs ${QUALIFYING_MINUTES} minutes${attempts}.${source}`,
  );
}

export function explainTeamStat(
  stat: TeamStat,
  season: Season,
  team?: TeamSeason,
) {
  const ranked = teamsRankedBy(season, stat);
  const example = ranked.find(row => row.side === team) ?? ranked[0];
  showExplanation(
    stat,
    season,
    ranked,
    example && (
      <Card
        title={example.side.team.name}
        note={placeAmong(example.place, ranked.length)}>
        <Working
          sum={workThrough(stat.formula, teamTerms(example.side))}
          result={formatValue(stat.format, example.value)}
        />
      </Card>
    ),
  );
}
