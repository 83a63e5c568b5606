import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {EventType, Post} from '../../../domain/community/models';
import {useFollows} from '../../hooks/account/useFollows';
import type {Paged} from '../../hooks/app/usePages';
import {useServices} from '../../hooks/app/useServices';
import {useEvents, useFeed} from '../../hooks/community/useFeed';
import {useOpenComposer} from '../../hooks/community/usePostDraft';
import {useWhereabouts} from '../../hooks/community/useWhereabouts';
import {radius, space} from '../../styles/tokens';
import {ListPage} from '../page/Page';
import {Button} from '../ui/Button';
import {ArrowUp, CalendarDays, UsersRound} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Empty} from '../ui/States';
import {Caption} from '../ui/Text';
import {PostCard} from './PostCard';

function Posts(props: {
  of: Paged<Post>;
  header?: ReactNode;
  empty: ReactElement;
  startsOverOn?: unknown;
}) {
  return (
    <ListPage
      {...props}
      keyExtractor={post => post.id}
      getItemType={post => post.type}
      renderRow={post => <PostCard post={post} />}
      contentContainerStyle={styles.clearOfButton}
    />
  );
}

export function PostFeed({followingOnly}: {followingOnly: boolean}) {
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const {tags} = useFollows();
  const feed = useFeed(followingOnly ? tags : undefined);
  const [refreshes, setRefreshes] = useState(0);
  const empty = followingOnly ? (
    <Empty
      icon={UsersRound}
      title="Nothing about your teams yet"
      text="Posts tagged with a league, team or player you follow show up here."
      action={{
        label: 'Follow more',
        onPress: () => navigation.navigate('Onboarding'),
      }}
    />
  ) : (
    <Empty
      icon={UsersRound}
      title="No posts yet"
      text="Start the conversation."
      action={{label: 'Write the first post', onPress: () => openComposer({})}}
    />
  );
  return (
    <Stack fill>
      <Posts of={feed} empty={empty} startsOverOn={refreshes} />
      {feed.hasNew && (
        <Button
          icon={ArrowUp}
          label="New posts"
          onPress={() => feed.retry().then(() => setRefreshes(refreshes + 1))}
          style={styles.badge}
        />
      )}
    </Stack>
  );
}

export function EventFeed({type}: {type: EventType}) {
  const openComposer = useOpenComposer();
  const {device} = useServices();
  const {permission, ask, place} = useWhereabouts();
  const header = (
    <Row inset style={styles.order}>
      <Caption fill>{place ? 'Nearest first' : 'Soonest first'}</Caption>
      {permission === 'unasked' && (
        <Button kind="plain" label="Show what’s near me" onPress={ask} />
      )}
      {permission === 'denied' && (
        <Button
          kind="plain"
          label="Allow location in Settings"
          onPress={device.openSettings}
        />
      )}
    </Row>
  );
  const empty = (
    <Empty
      icon={CalendarDays}
      title={`No ${type === 'open_gym' ? 'open gyms' : 'watch parties'} coming up`}
      text="Know a good spot? Put it on the map."
      action={{label: 'Host one', onPress: () => openComposer({type})}}
    />
  );
  return <Posts of={useEvents(type)} header={header} empty={empty} />;
}

const styles = StyleSheet.create({
  clearOfButton: {paddingBottom: 88},
  order: {minHeight: 36},
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    top: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
});
