import type {ComparisonCard, ComparisonRequest} from './cards';
import type {PlayerSeason, Season} from './season';
import {similarityOf} from './similarity';

const onCard = ({id, name, photoUrl, team}: PlayerSeason) => ({
  id,
  name,
  photoUrl,
  color: team.color,
});

export function comparisonCardOf(
  season: Season,
  {firstId, secondId}: Pick<ComparisonRequest, 'firstId' | 'secondId'>,
): ComparisonCard | undefined {
  const [first, second] = [season.player(firstId), season.player(secondId)];
  return (
    first &&
    second && {
      kind: 'comparison',
      ...season.key,
      first: onCard(first),
      second: onCard(second),
      score: similarityOf(season, first, second),
    }
  );
}
