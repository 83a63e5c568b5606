import type {StaticScreenProps} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {isEvent, POST_TYPES} from '../../../domain/community/models';
import {CommentBar, Comments} from '../../components/community/Comments';
import {MapFrame, TOWN_ZOOM} from '../../components/community/MapFrame';
import {PostCard} from '../../components/community/PostCard';
import {GamesCard} from '../../components/games/GamesCard';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {ShareButton} from '../../components/page/ShareButton';
import {Loaded} from '../../components/ui/States';
import {useRead} from '../../hooks/app/useRead';
import {usePost} from '../../hooks/community/usePost';
import {gameRead} from '../../services/sports/games';
import {PAGE_EDGE, space} from '../../styles/tokens';

export function PostScreen({
  route: {params},
}: StaticScreenProps<{postId: string}>) {
  const stored = usePost(params.postId);
  const event = stored.data && isEvent(stored.data) ? stored.data : undefined;
  const game = useRead(event?.gameId && gameRead(event.gameId)).data;
  return (
    <Screen
      title={POST_TYPES[stored.data?.type ?? 'general']}
      action={
        stored.data && (
          <ShareButton title={event?.title ?? 'A post on Highpost'} />
        )
      }
      footer={
        stored.data?.hidden === false && <CommentBar postId={params.postId} />
      }>
      <Page>
        <Loaded
          of={stored}
          what="post"
          why="It may have been deleted, reported or hidden.">
          {post => (
            <>
              <View style={styles.bleed}>
                <PostCard opened post={post} />
              </View>
              {event && (
                <MapFrame
                  label={`Map of ${event.venue}`}
                  centre={event}
                  pin={event}
                  zoom={TOWN_ZOOM}
                />
              )}
              {game && <GamesCard title="The game" games={[game]} />}
              <Comments postId={post.id} />
            </>
          )}
        </Loaded>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -PAGE_EDGE, marginTop: -space.sm},
});
