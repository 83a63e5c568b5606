import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {Creator} from '../../../domain/marketplace/models';
import {countOf, dotted} from '../../../domain/text';
import {colors, radius, space} from '../../styles/tokens';
import {Stack} from '../ui/Layout';
import {Artwork} from '../ui/Picture';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';
import {CATEGORY_LOOKS} from './categories';

export function CreatorTile({creator}: {creator: Creator}) {
  const navigation = useNavigation();
  const {label, unit, icon, color} = CATEGORY_LOOKS[creator.category];
  return (
    <Tap
      onPress={() => navigation.navigate('Creator', {creatorId: creator.id})}
      style={styles.tile}>
      <Artwork
        uri={creator.coverUrl}
        icon={icon}
        color={color}
        style={styles.cover}
      />
      <Stack>
        <Text weight="semibold" lines={2}>
          {creator.displayName}
        </Text>
        <Caption>
          {dotted(
            label,
            creator.offeringCount && countOf(creator.offeringCount, unit),
          )}
        </Caption>
      </Stack>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: space.sm,
    margin: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  cover: {aspectRatio: 1.1},
});
