import {StyleSheet} from 'react-native';
import type {PlayerSeason, Season} from '../../../domain/stats/season';
import {similarityOf} from '../../../domain/stats/similarity';
import {scoreInWords} from '../../../domain/stats/words/likeness';
import {dotted} from '../../../domain/text';
import {colors, PAIR_COLORS, radius, space} from '../../styles/tokens';
import {pickPlayer} from '../analytics/pickers';
import {PlayerAvatar} from '../analytics/PlayerRow';
import {ScoreRing} from '../charts/ScoreRing';
import {IconButton} from '../ui/Button';
import {ArrowLeftRight, ChevronDown, Plus} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

const SLOT_NAMES = ['First player', 'Second player'] as const;

interface PairHeaderProps {
  season: Season;
  first?: PlayerSeason;
  second?: PlayerSeason;
  onChange(firstId: string, secondId?: string): void;
}

export function PairHeader({season, first, second, onChange}: PairHeaderProps) {
  const score = first && second ? similarityOf(season, first, second) : null;

  function slot(side: 0 | 1) {
    const [player, other] = side === 0 ? [first, second] : [second, first];
    const pick = () =>
      pickPlayer(
        SLOT_NAMES[side],
        season.players.filter(one => one !== other),
        ({id}) =>
          side === 1 && other
            ? onChange(other.id, id)
            : onChange(id, other?.id),
      );
    return (
      <Tap
        label={`${SLOT_NAMES[side]}: ${player?.name ?? 'pick one'}`}
        onPress={pick}
        style={styles.slot}>
        <Stack centered style={[styles.ring, {borderColor: PAIR_COLORS[side]}]}>
          {player ? (
            <PlayerAvatar player={player} size={58} />
          ) : (
            <Plus size={24} color={PAIR_COLORS[side]} />
          )}
        </Stack>
        <Text weight="bold" align="center" lines={2}>
          {player?.name ?? 'Pick a player'}
        </Text>
        {player && (
          <Row gap="xs">
            <Caption>
              {dotted(player.team.abbreviation, player.position)}
            </Caption>
            <ChevronDown size={13} color={colors.muted} />
          </Row>
        )}
      </Tap>
    );
  }

  return (
    <Row top gap="xs">
      {slot(0)}
      <Stack centered style={styles.middle}>
        <ScoreRing score={score} size={58} color={colors.primary} />
        <Caption align="center" style={styles.words}>
          {score === null ? 'Similarity' : scoreInWords(score)}
        </Caption>
        {first && second && (
          <IconButton
            icon={ArrowLeftRight}
            size={18}
            tone="muted"
            label="Swap players"
            onPress={() => onChange(second.id, first.id)}
            style={styles.swap}
          />
        )}
      </Stack>
      {slot(1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: {flex: 1, alignItems: 'center', gap: space.xs},
  ring: {width: 68, height: 68, borderRadius: radius.round, borderWidth: 2},
  middle: {width: 88, paddingTop: space.xs},
  words: {marginTop: space.xs},
  swap: {marginBottom: -space.sm},
});
