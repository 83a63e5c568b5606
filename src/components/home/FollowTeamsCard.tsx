import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useRead} from '../../hooks/app/useRead';
import {useLeagues} from '../../hooks/sports/useLeagues';
import {standingsRead} from '../../services/sports/leagues';
import {space} from '../../styles/tokens';
import {Crest} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Row} from '../ui/Layout';
import {Heading, Text} from '../ui/Text';

/** Places in the table, with the leader largest in the middle. */
const PODIUM = [3, 1, 0, 2, 4];

export function FollowTeamsCard() {
  const navigation = useNavigation();
  const league = useLeagues().data?.[0];
  const rows =
    useRead(
      league &&
        standingsRead({leagueId: league.id, season: league.seasons[0] ?? ''}),
    ).data?.rows ?? [];
  return (
    <Card style={styles.card}>
      <Row centered style={styles.crests}>
        {PODIUM.map(
          place =>
            rows[place] && (
              <Crest
                key={place}
                team={rows[place].team}
                size={54 - 9 * Math.ceil(place / 2)}
              />
            ),
        )}
      </Row>
      <Heading size="heading" weight="bold" align="center">
        Make this your home court
      </Heading>
      <Text tone="muted" align="center">
        Pick teams and players to see their games, stat lines and news first.
      </Text>
      <Button
        label="Follow teams"
        onPress={() => navigation.navigate('Onboarding')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.lg},
  crests: {height: 68},
});
