import {QUALIFYING_MINUTES} from '../../../domain/limits';
import {
  choose,
  useAnalyticsChoices,
} from '../../hooks/analytics/useAnalyticsChoices';
import {ChartNoAxesColumn} from '../ui/icons';
import {Empty} from '../ui/States';

export function NobodyQualifies() {
  const isFiltered = useAnalyticsChoices(({filter}) =>
    Object.values(filter).some(Boolean),
  );
  return (
    <Empty
      icon={ChartNoAxesColumn}
      title="Nobody qualifies yet"
      text={`A ranking needs ${QUALIFYING_MINUTES} minutes, and a percentage needs enough attempts. Try ${isFiltered ? 'fewer filters' : 'another season'}.`}
      action={
        isFiltered
          ? {label: 'Clear filters', onPress: () => choose({filter: {}})}
          : undefined
      }
    />
  );
}
