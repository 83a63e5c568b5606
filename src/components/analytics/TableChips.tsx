import {sort} from 'd3-array';
import {uniq} from 'es-toolkit';
import {memo} from 'react';
import {QUALIFYING_MINUTES} from '../../../domain/limits';
import {seasonLabel} from '../../../domain/sports/labels';
import type {League} from '../../../domain/sports/models';
import type {PlayerFilter} from '../../../domain/stats/ranking';
import {POSITION_GROUPS, type Season} from '../../../domain/stats/season';
import {PHASE_NAMES, type Phase} from '../../../domain/stats/teamLog';
import {
  choose,
  useAnalyticsChoices,
  useChosenTable,
} from '../../hooks/analytics/useAnalyticsChoices';
import {useLeagues} from '../../hooks/sports/useLeagues';
import {choicesOf} from '../sheets/Picker';
import {ChipRow, SelectChip} from '../ui/Chip';

interface ChipProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function LeagueChip(props: ChipProps<string>) {
  const choices = (useLeagues().data ?? []).map(league => ({
    value: league.id,
    label: league.shortName,
    detail: league.name,
  }));
  return <SelectChip title="League" choices={choices} {...props} />;
}

export const SeasonChip = ({
  league,
  seasons = league.seasons,
  ...props
}: ChipProps<string> & {league: League; seasons?: string[]}) => (
  <SelectChip
    title="Season"
    choices={seasons.map(value => ({
      value,
      label: seasonLabel(league.level, value),
    }))}
    {...props}
  />
);

export const PhaseChip = (props: ChipProps<Phase>) => (
  <SelectChip
    title="Part of the season"
    choices={choicesOf(PHASE_NAMES)}
    {...props}
  />
);

const MINUTE_FLOORS = [QUALIFYING_MINUTES, 250, 500, 750].map(value => ({
  value,
  label: `${value}+ minutes`,
}));

function FilterChips({season}: {season: Season}) {
  const filter = useAnalyticsChoices(choices => choices.filter);
  const narrow = (change: PlayerFilter) =>
    choose({filter: {...filter, ...change}});
  const teams = season.teams.map(side => side.team);
  const groups = [
    {value: undefined, label: 'All teams'},
    ...sort(uniq(teams.flatMap(team => team.conference ?? []))).map(name => ({
      value: name,
      label: name,
    })),
    ...teams.map(team => ({value: team.id, label: team.name})),
  ];
  const positions = [
    {value: undefined, label: 'All positions'},
    ...choicesOf(POSITION_GROUPS),
  ];
  return (
    <>
      <SelectChip
        title="Position"
        choices={positions}
        value={filter.position}
        onChange={position => narrow({position})}
      />
      <SelectChip
        title="Team or conference"
        choices={groups}
        value={filter.within}
        onChange={within => narrow({within})}
      />
      <SelectChip
        title="Minutes played"
        choices={MINUTE_FLOORS}
        value={filter.minutes ?? QUALIFYING_MINUTES}
        onChange={minutes => narrow({minutes})}
      />
    </>
  );
}

/** League, season and phase, and given a season, the filters on its players. */
export const TableChips = memo(function ChosenTableChips({
  filtering,
}: {
  filtering?: Season;
}) {
  const {league, key} = useChosenTable();
  return league && key ? (
    <ChipRow>
      <LeagueChip
        value={league.id}
        onChange={leagueId => choose({leagueId, season: undefined, filter: {}})}
      />
      <SeasonChip
        league={league}
        value={key.season}
        onChange={season => choose({season})}
      />
      <PhaseChip value={key.phase} onChange={phase => choose({phase})} />
      {filtering && <FilterChips season={filtering} />}
    </ChipRow>
  ) : null;
});
