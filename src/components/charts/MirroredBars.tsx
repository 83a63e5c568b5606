import {StyleSheet} from 'react-native';
import {faded} from '../../styles/teamColors';
import {PAIR_COLORS, space} from '../../styles/tokens';
import {Row, Stack} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Bar} from './Bar';

interface MirroredBarsProps {
  label: string;
  sides: readonly {text: string; share: number; leads: boolean}[];
  tints?: readonly string[];
}

/** One stat for two players or teams, with bars that grow out from the middle. */
export function MirroredBars({
  label,
  sides,
  tints = PAIR_COLORS,
}: MirroredBarsProps) {
  const [left, right] = sides.map(({text, leads}, side) => (
    <Text
      key={side}
      weight="bold"
      tabular
      tone="muted"
      color={leads ? tints[side] : undefined}
      align={side ? 'right' : undefined}
      style={styles.value}>
      {text}
    </Text>
  ));
  return (
    <Stack gap="xs" style={styles.line}>
      <Row>
        {left}
        <Text fill tone="body" align="center">
          {label}
        </Text>
        {right}
      </Row>
      <Row gap="xs">
        {sides.map(({share, leads}, side) => (
          <Stack key={side} fill>
            <Bar
              share={share}
              fromRight={side === 0}
              color={leads ? tints[side]! : faded(tints[side]!, 0.45)}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {paddingVertical: space.xs},
  value: {minWidth: 48},
});
