import {StyleSheet} from 'react-native';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import {statusLabel} from '../../../domain/sports/labels';
import type {Game, Scoreline} from '../../../domain/sports/models';
import {NO_VALUE} from '../../../domain/stats/stat';
import {SECOND} from '../../../domain/time';
import {useNow} from '../../hooks/app/useNow';
import {colors, radius} from '../../styles/tokens';
import {tipoffTime, untilTipoff} from '../../utils/dates';
import {Row} from '../ui/Layout';
import {Pulse} from '../ui/Pulse';
import {Caption} from '../ui/Text';

const TONES = {
  live: 'live',
  final: 'muted',
  postponed: 'warning',
  scheduled: 'warning',
} as const;

/** The score, away team first; before the game, its time. */
export function scoreOrTime(game: Game): string {
  if (isUpcoming(game)) {
    return tipoffTime(game);
  }
  const hasScore = game.homeScore !== null && game.detail !== 'resultPending';
  return hasScore ? `${game.awayScore} – ${game.homeScore}` : NO_VALUE;
}

export function ScoreStatus({of}: {of: Scoreline}) {
  const isLive = of.status === 'live';
  return (
    <Row gap="xs">
      {isLive && <Pulse role="img" aria-label="Live" style={styles.dot} />}
      <Caption
        tabular
        align="center"
        weight={isLive ? 'semibold' : 'regular'}
        tone={TONES[of.status]}>
        {statusLabel(of)}
      </Caption>
    </Row>
  );
}

function Countdown({game}: {game: Game}) {
  return (
    <Caption align="center">{untilTipoff(game, useNow(30 * SECOND))}</Caption>
  );
}

export const GameStatus = ({game}: {game: Game}) =>
  isUpcoming(game) ? <Countdown game={game} /> : <ScoreStatus of={game} />;

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.live,
  },
});
