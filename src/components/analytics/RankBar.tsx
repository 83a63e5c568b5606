import {StyleSheet} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {Bar} from '../charts/Bar';
import {Row} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

interface RankBarProps {
  label: string;
  value: string;
  rank: string;
  /** How much of the league this beats, from 0 to 1. */
  share: number;
  onPress(): void;
}

export function RankBar({label, value, rank, share, onPress}: RankBarProps) {
  const isStrong = share > 0.5;
  return (
    <Tap onPress={onPress} style={styles.line}>
      <Row>
        <Text fill tone="body">
          {label} <Caption>{value}</Caption>
        </Text>
        <Text weight="bold" tabular tone={isStrong ? 'accent' : 'body'}>
          {rank}
        </Text>
      </Row>
      <Bar share={share} color={isStrong ? colors.accent : colors.faint} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {gap: space.xs},
});
