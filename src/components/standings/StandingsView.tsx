import {useMemo, useState} from 'react';
import {
  conferenceTables,
  overallTable,
  type TableLine,
} from '../../../domain/sports/standings';
import {useFollows} from '../../hooks/account/useFollows';
import {useRead} from '../../hooks/app/useRead';
import {useLeagues} from '../../hooks/sports/useLeagues';
import {standingsRead} from '../../services/sports/leagues';
import {LeagueChip, SeasonChip} from '../analytics/TableChips';
import {NoLeagues} from '../games/NoLeagues';
import {StaleNotice} from '../page/Banners';
import {ListPage} from '../page/Page';
import {CardSlice} from '../ui/CardSlice';
import {ChipChoices, ChipRow} from '../ui/Chip';
import {Trophy} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {Empty} from '../ui/States';
import {Caption, Heading} from '../ui/Text';
import {StandingRow, StandingsHeadings} from './StandingRow';

const GROUPINGS = [
  {value: false, label: 'Overall'},
  {value: true, label: 'Conference'},
];

type Slice = {title: string | null} | {line: TableLine; last: boolean};

export type StandingsChoice = {league?: string; season?: string};

export function StandingsView({
  chosen,
  onChoose,
}: {
  chosen: StandingsChoice;
  onChoose(choice: StandingsChoice): void;
}) {
  const [byConference, setByConference] = useState(false);
  const {ids: followed} = useFollows();
  const leagues = useLeagues().data;
  const league = leagues?.find(one => one.id === chosen.league) ?? leagues?.[0];
  const season =
    league?.seasons.find(one => one === chosen.season) ??
    league?.seasons[0] ??
    '';
  const table = useRead(
    league && standingsRead({leagueId: league.id, season}),
    {live: true},
  );
  const slices = useMemo(
    () =>
      table.data &&
      (byConference ? conferenceTables : overallTable)(table.data.rows).flatMap(
        ({title, lines}): Slice[] => [
          {title},
          ...lines.map(line => ({line, last: line === lines.at(-1)})),
        ],
      ),
    [byConference, table.data],
  );
  const spots = table.data?.playoffSpots ?? Infinity;
  const hasLine = !byConference && spots < (table.data?.rows.length ?? 0);
  const legend = [
    hasLine && `The top ${spots}, above the line, make the playoffs.`,
    byConference &&
      league?.level === 'college' &&
      'Records count conference games only; an independent’s counts all.',
    'PCT is the share of games won, GB is games behind the leader, and STRK is the current run of wins or losses.',
  ];

  if (leagues?.length === 0) {
    return <NoLeagues />;
  }
  return (
    <>
      <Stack inset>
        <ChipRow>
          <ChipChoices
            choices={GROUPINGS}
            value={byConference}
            onChange={setByConference}
          />
          {league && (
            <LeagueChip
              value={league.id}
              onChange={id => onChoose({league: id, season: undefined})}
            />
          )}
          {league && (
            <SeasonChip
              league={league}
              value={season}
              onChange={picked => onChoose({season: picked})}
            />
          )}
        </ChipRow>
        <StaleNotice leagueId={league?.id} />
      </Stack>
      <ListPage
        of={{...table, data: slices === null ? [] : slices}}
        startsOverOn={`${league?.id} ${season} ${byConference}`}
        getItemType={slice => ('line' in slice ? 'line' : 'title')}
        empty={
          <Empty
            icon={Trophy}
            title="No table yet"
            text="It appears once the season’s teams are announced."
          />
        }
        footer={
          table.data && <Caption>{legend.filter(Boolean).join(' ')}</Caption>
        }
        renderRow={slice =>
          'line' in slice ? (
            <CardSlice last={slice.last}>
              <StandingRow
                line={slice.line}
                season={season}
                followed={followed.has(slice.line.team.id)}
                belowTheLine={hasLine && slice.line.place === spots + 1}
              />
            </CardSlice>
          ) : (
            <CardSlice first>
              {slice.title !== null && <Heading>{slice.title}</Heading>}
              <StandingsHeadings />
            </CardSlice>
          )
        }
      />
    </>
  );
}
