import {useNavigation} from '@react-navigation/native';
import {meetingsOf, type Outing} from '../../../domain/stats/gameLog';
import {countOf} from '../../../domain/text';
import {useOutings} from '../../hooks/analytics/useSeason';
import {PAIR_COLORS} from '../../styles/tokens';
import {monthAndDay} from '../../utils/dates';
import {Card, Section} from '../ui/Card';
import {Row, Rule, Stack} from '../ui/Layout';
import {NotLoaded} from '../ui/States';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';
import type {PairProps} from './SideBySide';

const Line = ({outing: {counts, won}}: {outing: Outing}) => (
  <Stack fill centered>
    <Text
      weight="semibold"
      tone={
        won ? 'primary' : 'muted'
      }>{`${won ? 'W' : 'L'} · ${counts.pts} PTS`}</Text>
    <Caption>{`${counts.reb} REB · ${counts.ast} AST`}</Caption>
  </Stack>
);

function Meetings({meetings}: {meetings: ReturnType<typeof meetingsOf>}) {
  const navigation = useNavigation();
  if (meetings.length === 0) {
    return (
      <Text tone="muted" align="center">
        They haven’t faced each other in this part of the season.
      </Text>
    );
  }
  const wins = (side: 0 | 1) => (
    <Text
      fill
      size="heading"
      weight="bold"
      align="center"
      color={PAIR_COLORS[side]}>
      {meetings.filter(meeting => meeting[side].won).length}
    </Text>
  );
  return (
    <>
      <Row>
        {wins(0)}
        <Text tone="muted">{`wins in ${countOf(meetings.length, 'game')}`}</Text>
        {wins(1)}
      </Row>
      <Rule />
      {meetings.map(([hers, theirs]) => (
        <Tap
          row
          key={hers.gameId}
          onPress={() => navigation.navigate('Game', {gameId: hers.gameId})}>
          <Line outing={hers} />
          <Stack centered>
            <Text
              tone="body"
              tabular>{`${hers.pointsFor}–${hers.pointsAgainst}`}</Text>
            <Caption>{monthAndDay(hers.tipoffAt)}</Caption>
          </Stack>
          <Line outing={theirs} />
        </Tap>
      ))}
    </>
  );
}

export function HeadToHead({season, pair}: PairProps) {
  const first = useOutings(season, pair[0]);
  const second = useOutings(season, pair[1]);
  return (
    <Section title="Head to head" note="Games they both played">
      <Card>
        {first.data && second.data ? (
          <Meetings meetings={meetingsOf(first.data, second.data)} />
        ) : (
          <NotLoaded of={first.data ? second : first} rows={1} />
        )}
      </Card>
    </Section>
  );
}
