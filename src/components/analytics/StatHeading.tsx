import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Season} from '../../../domain/stats/season';
import type {Explained} from '../../../domain/stats/stat';
import {colors, space} from '../../styles/tokens';
import {IconButton} from '../ui/Button';
import {Card} from '../ui/Card';
import {ChevronDown, Info} from '../ui/icons';
import {Row} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';
import {throughDate} from './StatsThrough';

interface StatHeadingProps {
  stat: Explained;
  season: Season;
  onChange(): void;
  onExplain(): void;
  children?: ReactNode;
}

export function StatHeading({
  stat,
  season,
  onChange,
  onExplain,
  children,
}: StatHeadingProps) {
  return (
    <Card>
      <Row style={styles.controls}>
        <Tap
          row
          label={`Stat: ${stat.name}`}
          onPress={onChange}
          style={styles.name}>
          <Text size="heading" weight="bold" lines={2}>
            {stat.name}
          </Text>
          <ChevronDown size={18} color={colors.body} />
        </Tap>
        <IconButton
          icon={Info}
          tone="muted"
          size={20}
          label={`About ${stat.name}`}
          onPress={onExplain}
        />
      </Row>
      <Text tone="muted">{`${stat.meaning} ${throughDate(season)}.`}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {marginVertical: -space.sm, marginRight: -space.sm},
  name: {flex: 1},
});
