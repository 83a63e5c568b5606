import {StyleSheet} from 'react-native';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import type {Broadcast, Game} from '../../../domain/sports/models';
import {openOutside} from '../../hooks/app/useLinks';
import {colors, radius, space} from '../../styles/tokens';
import {MonitorPlay, Radio, Tv} from '../ui/icons';
import {Row} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption} from '../ui/Text';

const ICONS = {tv: Tv, stream: MonitorPlay, radio: Radio};

function Channel({name, kind, url}: Omit<Broadcast, 'byModerator'>) {
  const Glyph = ICONS[kind];
  const tone = url ? 'link' : 'muted';
  const chip = (
    <Row gap="xs" style={styles.chip}>
      <Glyph size={12} color={colors[tone]} />
      <Caption tone={tone} lines={1}>
        {name}
      </Caption>
    </Row>
  );
  return url ? (
    <Tap
      role="link"
      label={`Watch on ${name}`}
      onPress={() => openOutside(url)}>
      {chip}
    </Tap>
  ) : (
    chip
  );
}

export function WhereToWatch({
  game,
  most = Infinity,
}: {
  game: Game;
  most?: number;
}) {
  const {broadcasts} = game;
  if (broadcasts.length === 0 && !isUpcoming(game)) {
    return null;
  }
  return (
    <Row wrap centered gap="xs" style={styles.chips}>
      {broadcasts.length === 0 && (
        <Channel name="Channel TBA" kind="tv" url={null} />
      )}
      {broadcasts.slice(0, most).map((broadcast, index) => (
        <Channel key={index} {...broadcast} />
      ))}
      {broadcasts.length > most && (
        <Caption>{`+${broadcasts.length - most}`}</Caption>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: space.xs},
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    backgroundColor: colors.raised,
  },
});
