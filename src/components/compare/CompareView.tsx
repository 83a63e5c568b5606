import {sort} from 'd3-array';
import {STATS} from '../../../domain/stats/catalogue';
import {comparisonCardOf} from '../../../domain/stats/comparisonCard';
import {rankedBy} from '../../../domain/stats/ranking';
import type {Season} from '../../../domain/stats/season';
import {matchesOf} from '../../../domain/stats/similarity';
import {useFollows} from '../../hooks/account/useFollows';
import {
  distinctPairs,
  useRecentPairs,
  type PairIds,
} from '../../hooks/analytics/recentPairs';
import {useOpenAnalytics} from '../../hooks/analytics/useOpenAnalytics';
import {ComparisonCardView} from '../analytics/StatCardView';
import {StatsThrough} from '../analytics/StatsThrough';
import {Page} from '../page/Page';
import {Card, Section} from '../ui/Card';
import {Text} from '../ui/Text';
import {PairHeader} from './PairHeader';

const PAIRS_SHOWN = 4;

function Pairs({
  title,
  season,
  pairs,
}: {
  title: string;
  season: Season;
  pairs: PairIds[];
}) {
  const cards = distinctPairs(pairs)
    .flatMap(
      ([firstId, secondId]) =>
        comparisonCardOf(season, {firstId, secondId}) ?? [],
    )
    .slice(0, PAIRS_SHOWN);
  return cards.length > 0 ? (
    <Section title={title}>
      {cards.map(card => (
        <ComparisonCardView key={card.first.id + card.second.id} card={card} />
      ))}
    </Section>
  ) : null;
}

export function CompareView({season}: {season: Season}) {
  const {openComparison} = useOpenAnalytics(season.key);
  const {ids: followed} = useFollows();
  const recent = useRecentPairs(state => state.pairs);
  // Her own players first, then the top scorers, each with her closest match.
  const suggested = sort(
    rankedBy(season, STATS.ptsPerGame),
    ({player}) => !followed.has(player.id),
  )
    .slice(0, 2 * PAIRS_SHOWN)
    .map(({player}): PairIds => [
      player.id,
      matchesOf(season, player)[0]?.player.id ?? '',
    ]);
  return (
    <Page>
      <Card>
        <PairHeader season={season} onChange={openComparison} />
        <Text tone="muted" align="center">
          Put any two players from one season side by side.
        </Text>
      </Card>
      <Pairs title="Recent" season={season} pairs={recent} />
      <Pairs title="Suggested" season={season} pairs={suggested} />
      <StatsThrough season={season} />
    </Page>
  );
}
