import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {homeLeadOf, isUpcoming} from '../../../domain/sports/gameStatus';
import {matchupOf, statusLabel, TEAM_TBD} from '../../../domain/sports/labels';
import type {Game} from '../../../domain/sports/models';
import {useIsCramped} from '../../hooks/app/useIsCramped';
import {colors, space} from '../../styles/tokens';
import {tipoffDay} from '../../utils/dates';
import {Crest} from '../ui/Avatar';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';
import {GameStatus, scoreOrTime} from './GameStatus';
import {WhereToWatch} from './WhereToWatch';

function Side({game, side}: {game: Game; side: 'home' | 'away'}) {
  const team = game[side];
  const isAway = side === 'away';
  const margin =
    game.status === 'final' ? homeLeadOf(game) * (isAway ? -1 : 1) : 0;
  const isCramped = useIsCramped();
  const name = {
    children: team?.shortName ?? TEAM_TBD,
    lines: 2,
    weight: margin > 0 ? 'bold' : 'regular',
    tone: margin < 0 ? 'muted' : 'primary',
  } as const;
  return isCramped ? (
    <Stack fill centered>
      <Crest team={team} />
      <Text {...name} size="caption" align="center" />
    </Stack>
  ) : (
    <Row fill style={isAway && styles.mirrored}>
      <Crest team={team} />
      <Text {...name} fill align={isAway ? 'right' : undefined} />
    </Row>
  );
}

interface GameRowProps {
  game: Game;
  /** For a list that spans days. */
  dated?: boolean;
}

export const GameRow = memo(function MirroredGame({game, dated}: GameRowProps) {
  const navigation = useNavigation();
  const isAhead = isUpcoming(game);
  return (
    <Stack gap="xs" style={styles.game}>
      <Tap
        row
        label={`${matchupOf(game)}, ${scoreOrTime(game)}, ${isAhead ? tipoffDay(game) : statusLabel(game)}`}
        onPress={() => navigation.navigate('Game', {gameId: game.id})}>
        <Side game={game} side="away" />
        <Stack centered style={styles.middle}>
          <Text size="lead" weight="bold" tabular>
            {scoreOrTime(game)}
          </Text>
          <GameStatus game={game} />
        </Stack>
        <Side game={game} side="home" />
      </Tap>
      {dated && !isAhead && game.status !== 'live' ? (
        <Caption align="center">{tipoffDay(game)}</Caption>
      ) : (
        <WhereToWatch game={game} most={2} />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  game: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.raised,
  },
  middle: {minWidth: 76},
  mirrored: {flexDirection: 'row-reverse'},
});
