import {useNavigation} from '@react-navigation/native';
import {sort} from 'd3-array';
import {partition} from 'es-toolkit';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import type {Team} from '../../../domain/sports/models';
import {INDEPENDENT} from '../../../domain/sports/standings';
import type {TableKey} from '../../../domain/stats/seasonTable';
import {dotted, ordinal} from '../../../domain/text';
import {useFollows} from '../../hooks/account/useFollows';
import {useSeason} from '../../hooks/analytics/useSeason';
import {useRead} from '../../hooks/app/useRead';
import {teamGamesRead} from '../../services/sports/games';
import {rosterRead, standingsRead} from '../../services/sports/leagues';
import {TeamRatings} from '../analytics/TeamRatings';
import {GamesCard} from '../games/GamesCard';
import {Avatar} from '../ui/Avatar';
import {CalendarDays, UsersRound} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {ListRow} from '../ui/ListRow';
import {Empty, Loaded} from '../ui/States';
import {Text} from '../ui/Text';

interface TeamViewProps {
  team: Team;
  table: TableKey;
}

export function TeamRecord({team, table}: TeamViewProps) {
  const rows = useRead(standingsRead(table), {live: true}).data?.rows ?? [];
  const row = rows.find(one => one.team.id === team.id);
  const place = row?.team.conference
    ? `${ordinal(row.conferenceRank)} in the ${row.team.conference}`
    : INDEPENDENT;
  return (
    <Text tone="body">
      {row ? `${row.wins}–${row.losses} · ${place}` : ' '}
    </Text>
  );
}

export function Roster({team}: TeamViewProps) {
  const navigation = useNavigation();
  const {ids: followed} = useFollows();
  return (
    <Loaded of={useRead(rosterRead(team.id))}>
      {players =>
        players.length === 0 ? (
          <Empty
            icon={UsersRound}
            title="No roster yet"
            text="It appears when the team announces it."
          />
        ) : (
          <Stack>
            {sort(players, player => player.name).map(
              ({id, name, jersey, position, college, photoUrl}) => (
                <ListRow
                  key={id}
                  title={name}
                  detail={dotted(jersey && `#${jersey}`, position, college)}
                  followed={followed.has(id)}
                  leading={
                    <Avatar name={name} uri={photoUrl} color={team.color} />
                  }
                  onPress={() => navigation.navigate('Player', {playerId: id})}
                />
              ),
            )}
          </Stack>
        )
      }
    </Loaded>
  );
}

export function TeamSchedule({team, table}: TeamViewProps) {
  return (
    <Loaded of={useRead(teamGamesRead(team.id, table.season), {live: true})}>
      {games => {
        const [ahead, past] = partition(
          games,
          game => isUpcoming(game) || game.status === 'live',
        );
        return games.length === 0 ? (
          <Empty
            icon={CalendarDays}
            title="No games this season"
            text="The schedule appears when the league publishes it."
          />
        ) : (
          <>
            <GamesCard title="Coming up" games={ahead} />
            <GamesCard title="Results" games={past.reverse()} />
          </>
        );
      }}
    </Loaded>
  );
}

export const Ratings = ({team, table}: TeamViewProps) => (
  <Loaded of={useSeason(table)}>
    {season => <TeamRatings season={season} teamId={team.id} />}
  </Loaded>
);
