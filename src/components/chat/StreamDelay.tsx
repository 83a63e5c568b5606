import {clamp} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {MAX_STREAM_DELAY_SECONDS} from '../../../domain/limits';
import {useStreamDelay} from '../../hooks/chat/useStreamClock';
import {colors} from '../../styles/tokens';
import {showSheet} from '../sheets/sheet';
import {IconButton} from '../ui/Button';
import {ChipChoices} from '../ui/Chip';
import {Minus, Plus, Timer} from '../ui/icons';
import {Row} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

const STEP = 5;
const PRESETS = [0, 15, 30, 60, MAX_STREAM_DELAY_SECONDS].map(value => ({
  value,
  label: value ? `${value} s` : 'Off',
}));

const setDelay = (seconds: number) =>
  useStreamDelay.setState({
    seconds: clamp(seconds, 0, MAX_STREAM_DELAY_SECONDS),
  });

function DelayControls() {
  const {seconds} = useStreamDelay();
  return (
    <>
      <Text tone="body">
        Watching a little behind? We’ll hold back messages and the score by the
        same amount, so nothing here spoils the play.
      </Text>
      <Row>
        <IconButton
          icon={Minus}
          label={`${STEP} seconds less`}
          onPress={() => setDelay(seconds - STEP)}
        />
        <Text
          fill
          aria-live="polite"
          size="score"
          weight="bold"
          align="center"
          tabular>
          {seconds ? `${seconds} s` : 'No delay'}
        </Text>
        <IconButton
          icon={Plus}
          label={`${STEP} seconds more`}
          onPress={() => setDelay(seconds + STEP)}
        />
      </Row>
      <Row wrap centered>
        <ChipChoices choices={PRESETS} value={seconds} onChange={setDelay} />
      </Row>
    </>
  );
}

export function StreamDelayButton() {
  const {seconds} = useStreamDelay();
  return (
    <Tap
      label={`Match my stream: ${seconds ? `${seconds} seconds behind` : 'off'}`}
      onPress={() =>
        showSheet({title: 'Match my stream', body: <DelayControls />})
      }
      style={styles.button}>
      <Timer
        size={seconds ? 18 : 22}
        color={seconds ? colors.accent : colors.body}
        strokeWidth={1.8}
      />
      {seconds > 0 && (
        <Caption
          tone="accent"
          weight="semibold"
          maxFontSizeMultiplier={1.15}>{`${seconds} s`}</Caption>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});
