import {StyleSheet} from 'react-native';
import type {ChatRoom} from '../../../domain/chat/models';
import {frameAt} from '../../../domain/chat/timeline';
import {matchupOf, statusLabel} from '../../../domain/sports/labels';
import {NO_VALUE} from '../../../domain/stats/stat';
import {countOf} from '../../../domain/text';
import type {Millis} from '../../../domain/time';
import {useHeldBoxScore} from '../../hooks/chat/useHeldBoxScore';
import {useIsCramped} from '../../hooks/app/useIsCramped';
import {space} from '../../styles/tokens';
import {BoxScoreView} from '../games/BoxScoreView';
import {ScoreStatus} from '../games/GameStatus';
import {showSheet} from '../sheets/sheet';
import {Crest} from '../ui/Avatar';
import {ClipboardList, Timer} from '../ui/icons';
import {Empty, NotLoaded} from '../ui/States';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';

function LiveBoxScore({room: {id, home, away}}: {room: ChatRoom}) {
  const {latest, held, secondsToWait} = useHeldBoxScore(id);
  if (latest.data === undefined) {
    return <NotLoaded of={latest} />;
  }
  if (!latest.data || !home || !away) {
    return (
      <Empty
        icon={ClipboardList}
        title="No box score yet"
        text="It appears with the first plays."
      />
    );
  }
  return held ? (
    <BoxScoreView home={home} away={away} lines={held.lines} />
  ) : (
    <Empty
      icon={Timer}
      title="Waiting for your stream"
      text={`The box score is ahead of you. It opens in ${countOf(secondsToWait, 'second')}.`}
    />
  );
}

export function PinnedScore({
  room,
  seenUpTo,
}: {
  room: ChatRoom;
  seenUpTo: Millis;
}) {
  const isCramped = useIsCramped();
  const frame = frameAt(room.frames, seenUpTo);
  const [away, home] = [
    frame?.awayScore ?? NO_VALUE,
    frame?.homeScore ?? NO_VALUE,
  ];
  const figure = (score: number | string) => (
    <Text
      size={isCramped ? 'lead' : 'heading'}
      weight="bold"
      tabular
      maxFontSizeMultiplier={1.15}>
      {score}
    </Text>
  );
  return (
    <Tap
      row
      label={`Box score. ${matchupOf(room)}, ${away} to ${home}${frame ? `, ${statusLabel(frame)}` : ''}`}
      onPress={() =>
        showSheet({title: matchupOf(room), body: <LiveBoxScore room={room} />})
      }
      style={isCramped && styles.tight}>
      <Crest team={room.away} size={30} />
      {figure(away)}
      {frame && <ScoreStatus of={frame} />}
      {figure(home)}
      <Crest team={room.home} size={30} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tight: {gap: space.xs},
});
