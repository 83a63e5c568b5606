import {StyleSheet} from 'react-native';
import {
  cardInWords,
  type ComparisonCard,
  type LineCard,
} from '../../../domain/stats/cards';
import {shortNames} from '../../../domain/stats/words/verdict';
import {useOpenAnalytics} from '../../hooks/analytics/useOpenAnalytics';
import {colors, radius, space} from '../../styles/tokens';
import {ScoreRing} from '../charts/ScoreRing';
import {LineTile} from '../games/LineTile';
import {Avatar} from '../ui/Avatar';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';

export function ComparisonCardView({
  card,
  compact,
}: {
  card: ComparisonCard;
  compact?: boolean;
}) {
  const {first, second, score} = card;
  const {openComparison} = useOpenAnalytics(card);
  const [firstName, secondName] = shortNames([first, second]);
  const portrait = ({name, photoUrl, color}: typeof first) =>
    !compact && <Avatar name={name} uri={photoUrl} color={color} />;
  return (
    <Tap
      row
      label={cardInWords(card)}
      onPress={() => openComparison(first.id, second.id)}
      style={styles.card}>
      {portrait(first)}
      <Text fill weight="semibold" align="center" lines={1}>
        {firstName}
      </Text>
      <ScoreRing score={score} color={colors.primary} />
      <Text fill weight="semibold" align="center" lines={1}>
        {secondName}
      </Text>
      {portrait(second)}
    </Tap>
  );
}

export function LineCardView({
  card: {player, counts},
  season,
}: {
  card: LineCard;
  season: string;
}) {
  const {openPlayer} = useOpenAnalytics({season, phase: 'regular'});
  return (
    <LineTile
      line={{...player, ...counts}}
      color={player.color}
      onPress={() => openPlayer(player.id)}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
