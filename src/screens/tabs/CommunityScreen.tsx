import type {StaticScreenProps} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {EventFeed, PostFeed} from '../../components/community/Feeds';
import {TabScreen} from '../../components/page/Screen';
import {IconButton} from '../../components/ui/Button';
import {PenLine} from '../../components/ui/icons';
import {Stack} from '../../components/ui/Layout';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {useView} from '../../hooks/app/useView';
import {useOpenComposer} from '../../hooks/community/usePostDraft';
import {colors, PAGE_EDGE, radius} from '../../styles/tokens';

const TITLES = {
  all: 'All',
  following: 'Following',
  'watch-parties': 'Watch Parties',
  'open-gyms': 'Open Gyms',
};
const EVENT_TYPES = {
  all: undefined,
  following: undefined,
  'watch-parties': 'watch_party',
  'open-gyms': 'open_gym',
} as const;

export function CommunityScreen(
  _: StaticScreenProps<{view?: keyof typeof TITLES} | undefined>,
) {
  const switcher = useView(TITLES);
  const openComposer = useOpenComposer();
  const type = EVENT_TYPES[switcher.value];
  return (
    <TabScreen>
      <Stack inset>
        <PillSwitch {...switcher} />
      </Stack>
      {type ? (
        <EventFeed key={type} type={type} />
      ) : (
        <PostFeed
          key={switcher.value}
          followingOnly={switcher.value === 'following'}
        />
      )}
      <IconButton
        icon={PenLine}
        tone="onButton"
        label="Compose"
        onPress={() => openComposer(type ? {type} : {})}
        style={styles.compose}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  compose: {
    position: 'absolute',
    right: PAGE_EDGE,
    bottom: PAGE_EDGE,
    width: 54,
    height: 54,
    borderRadius: radius.round,
    backgroundColor: colors.button,
  },
});
