import {StyleSheet} from 'react-native';
import type {NewsItem} from '../../../domain/sports/models';
import {useOpenInApp} from '../../hooks/app/useLinks';
import {colorFor} from '../../styles/teamColors';
import {colors, space} from '../../styles/tokens';
import {timeAgo} from '../../utils/dates';
import {Newspaper} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {Artwork} from '../ui/Picture';
import {Tap} from '../ui/Tap';
import {Caption, Text} from '../ui/Text';

export function StoryRow({story}: {story: NewsItem}) {
  const openInApp = useOpenInApp();
  return (
    <Tap
      row
      role="link"
      onPress={() => openInApp(story.url)}
      style={styles.story}>
      <Stack fill gap="xs">
        <Text weight="semibold" lines={4}>
          {story.headline}
        </Text>
        <Caption>{`${story.source} · ${timeAgo(story.publishedAt)}`}</Caption>
      </Stack>
      <Artwork
        uri={story.imageUrl}
        color={colorFor(story.headline)}
        icon={Newspaper}
        style={styles.picture}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  story: {
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  picture: {width: 88, height: 60},
});
