import {memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, radius, space} from '../../styles/tokens';
import {Row} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';

const CHEERS = {
  '🔥': 'fire',
  '👏': 'applause',
  '😤': 'determined',
  '🎯': 'bullseye',
  '😱': 'shocked',
  '🧱': 'brick',
};
const TRAY =
  '🏀 🔥 👏 🙌 💪 😤 🎯 🧊 😱 🤯 😮 😂 😭 😅 🥹 😍 😎 🫡 👀 🙈 😬 🙄 🤔 😴 🧱 🚫 🔒 👑 🐐 🏆 🎉 ⭐ ⚡ 💯 🙏 🤞 👍 👎 🍿 ⏰ 🧡 💙 💚 💜 💛 🖤 💔 ☔'.split(
    ' ',
  );

export const Cheers = memo(function OneTapCheers({
  onCheer,
}: {
  onCheer(emoji: string): void;
}) {
  return (
    <Row inset gap="xs">
      {Object.entries(CHEERS).map(([emoji, name]) => (
        <Tap
          key={emoji}
          label={`Cheer: ${name}`}
          onPress={() => onCheer(emoji)}
          style={styles.cheer}>
          <Text size="lead" align="center" style={styles.pill}>
            {emoji}
          </Text>
        </Tap>
      ))}
    </Row>
  );
});

export const EmojiTray = memo(function Tray({
  onPick,
}: {
  onPick(emoji: string): void;
}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.tray}
      contentContainerStyle={styles.grid}>
      {TRAY.map(emoji => (
        <Tap key={emoji} onPress={() => onPick(emoji)}>
          <Text size="title" align="center">
            {emoji}
          </Text>
        </Tap>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  cheer: {flex: 1},
  pill: {
    paddingVertical: space.xs,
    borderRadius: radius.switch,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  tray: {maxHeight: 198},
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
