import {chunk} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {colors, radius} from '../../styles/tokens';
import {ImagePlus} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Picture} from '../ui/Picture';
import {Tap} from '../ui/Tap';

export function PhotoGrid({
  urls,
  onOpen,
}: {
  urls: string[];
  onOpen(photo: number): void;
}) {
  const photos = urls.map((url, index) => ({url, number: index + 1}));
  return (
    <Stack gap="xs" style={styles.grid}>
      {chunk(photos, 2).map((pair, row) => (
        <Row key={row} gap="xs">
          {pair.map(({url, number}) => (
            <Tap
              key={number}
              label={`Photo ${number} of ${urls.length}`}
              onPress={() => onOpen(number)}
              style={styles.cell}>
              <Picture
                uri={url}
                style={[styles.photo, pair.length === 1 && styles.wide]}>
                <ImagePlus size={24} color={colors.faint} />
              </Picture>
            </Tap>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: {borderRadius: radius.card, overflow: 'hidden'},
  cell: {flex: 1},
  photo: {aspectRatio: 4 / 3, backgroundColor: colors.card},
  wide: {aspectRatio: 16 / 9},
});
