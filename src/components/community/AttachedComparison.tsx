import {leagueOf} from '../../../domain/ids';
import type {ComparisonRequest} from '../../../domain/stats/cards';
import {comparisonCardOf} from '../../../domain/stats/comparisonCard';
import {useSeason} from '../../hooks/analytics/useSeason';
import {ComparisonCardView} from '../analytics/StatCardView';
import {useFieldValue} from '../forms/Field';
import {IconButton} from '../ui/Button';
import {X} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';

export function AttachedComparison() {
  const [request, setRequest] = useFieldValue<ComparisonRequest | null>('card');
  const season = useSeason(
    request ? {...request, leagueId: leagueOf(request.firstId)} : undefined,
  ).data;
  const card = request && season && comparisonCardOf(season, request);
  return (
    request && (
      <Row gap="xs">
        <Stack fill>{card && <ComparisonCardView compact card={card} />}</Stack>
        <IconButton
          icon={X}
          size={18}
          label="Remove the comparison"
          onPress={() => setRequest(null)}
        />
      </Row>
    )
  );
}
