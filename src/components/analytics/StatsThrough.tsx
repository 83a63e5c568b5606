import {format} from 'date-fns/format';
import type {Season} from '../../../domain/stats/season';
import {Caption} from '../ui/Text';

export const throughDate = ({through}: Season) =>
  through
    ? `Stats through ${format(through, 'MMM d, yyyy')}`
    : 'No games played yet';

export const StatsThrough = ({season}: {season: Season}) => (
  <Caption align="center">{throughDate(season)}</Caption>
);
