import {StyleSheet} from 'react-native';
import {Row, Stack} from './Layout';
import {Tap} from './Tap';
import {Caption, Text} from './Text';

interface Figure {
  label: string;
  value: string | number;
  onPress?(): void;
}

/** A few headline numbers, side by side. */
export function Figures({figures}: {figures: Figure[]}) {
  return (
    <Row gap="xs" top>
      {figures.map(({label, value, onPress}) => {
        const content = (
          <>
            <Text size="heading" weight="bold" tabular>
              {value}
            </Text>
            <Caption align="center">{label}</Caption>
          </>
        );
        return onPress ? (
          <Tap key={label} onPress={onPress} style={styles.figure}>
            {content}
          </Tap>
        ) : (
          <Stack key={label} style={styles.figure}>
            {content}
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {flex: 1, alignItems: 'center'},
});
