import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {CHAT_NOT_OPEN} from '../../../domain/chat/models';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import {matchupOf, TEAM_TBD} from '../../../domain/sports/labels';
import type {Game, TeamBadge} from '../../../domain/sports/models';
import {paletteOf} from '../../styles/teamColors';
import {colors, space} from '../../styles/tokens';
import {Crest} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Gradient} from '../ui/Gradient';
import {MessageCircle} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';
import {GameStatus, scoreOrTime} from './GameStatus';

function Side({team}: {team: TeamBadge | null}) {
  const navigation = useNavigation();
  return (
    <Tap
      label={team?.name ?? 'Team to be decided'}
      disabled={!team}
      onPress={() => team && navigation.navigate('Team', {teamId: team.id})}
      style={styles.side}>
      <Crest team={team} size={50} />
      <Text weight="semibold" align="center" lines={2}>
        {team?.shortName ?? TEAM_TBD}
      </Text>
    </Tap>
  );
}

function WayIntoChat({game}: {game: Game}) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Chat', {gameId: game.id});
  if (game.status === 'live') {
    return <Button icon={MessageCircle} label="Join chat" onPress={open} />;
  }
  if (isUpcoming(game)) {
    return <Caption align="center">{CHAT_NOT_OPEN}</Caption>;
  }
  return game.chatRoomId ? (
    <Button
      kind="secondary"
      icon={MessageCircle}
      label="Read chat"
      onPress={open}
    />
  ) : null;
}

interface GameHeroProps {
  game: Game;
  /** Makes the score a way to the game's own screen. */
  onOpen?(): void;
  children?: ReactNode;
}

export function GameHero({game, onOpen, children}: GameHeroProps) {
  const headline = scoreOrTime(game);
  const middle = (
    <Stack centered gap="xs">
      <Text
        size={isUpcoming(game) || headline.length > 7 ? 'title' : 'score'}
        weight="bold"
        tabular
        maxFontSizeMultiplier={1.15}>
        {headline}
      </Text>
      <GameStatus game={game} />
    </Stack>
  );
  return (
    <Card>
      <Gradient
        direction="across"
        from={paletteOf(game.away?.color).wash}
        via={colors.card}
        to={paletteOf(game.home?.color).wash}
      />
      <Row gap="xs">
        <Side team={game.away} />
        {onOpen ? (
          <Tap label={`${matchupOf(game)}, ${headline}, live`} onPress={onOpen}>
            {middle}
          </Tap>
        ) : (
          middle
        )}
        <Side team={game.home} />
      </Row>
      {children}
      <WayIntoChat game={game} />
    </Card>
  );
}

const styles = StyleSheet.create({
  side: {flex: 1, alignItems: 'center', gap: space.xs},
});
