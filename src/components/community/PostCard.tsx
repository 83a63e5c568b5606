import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  isEvent,
  REACTION_KINDS,
  type Post,
} from '../../../domain/community/models';
import {countOf, withCommas} from '../../../domain/text';
import {tryWrite} from '../../hooks/app/toast';
import {useCallServer} from '../../hooks/app/useServices';
import {useAnswer} from '../../hooks/community/useAnswer';
import {updateInLists} from '../../services/data/cache';
import {colors, radius, space} from '../../styles/tokens';
import {ComparisonCardView} from '../analytics/StatCardView';
import {deleteItem} from '../sheets/menus';
import {MessageCircle, PenLine} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Notice} from '../ui/Notice';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';
import {Byline} from './Byline';
import {EventCard} from './EventCard';
import {PhotoGrid} from './PhotoGrid';

const REACTIONS = {
  like: ['❤️', 'Like'],
  fire: ['🔥', 'Fire'],
  clap: ['👏', 'Clap'],
};
const HIDDEN_NOTICES = {
  reports: 'This post is under review. Other fans can’t see it for now.',
  moderator: 'A moderator hid this post. Other fans can’t see it.',
};

function Reactions({post}: {post: Post}) {
  const reaction = useAnswer('reactions', post);
  return REACTION_KINDS.map(kind => {
    const [emoji, name] = REACTIONS[kind];
    const count = withCommas(reaction.countOf(kind));
    const isChosen = reaction.chosen === kind;
    return (
      <Tap
        key={kind}
        role="checkbox"
        aria-checked={isChosen}
        label={`${name}, ${count}`}
        onPress={() => reaction.toggle(kind)}>
        <Text
          tabular
          weight={isChosen ? 'bold' : 'regular'}
          style={[
            styles.pill,
            isChosen && styles.chosen,
          ]}>{`${emoji} ${count}`}</Text>
      </Tap>
    );
  });
}

interface PostCardProps {
  post: Post;
  /** On its own screen, where it is shown whole and leads nowhere. */
  opened?: boolean;
}

export const PostCard = memo(function FanPost({post, opened}: PostCardProps) {
  const navigation = useNavigation();
  const call = useCallServer();
  const postId = post.id;
  const open = () => navigation.navigate('Post', {postId});
  const noun = isEvent(post) ? 'event' : 'post';

  async function remove() {
    await call('community', 'deletePost', {postId});
    updateInLists('posts', postId, null);
    if (opened) {
      navigation.goBack();
    }
  }
  const ownItems = [
    {
      title: 'Edit',
      icon: PenLine,
      onPress: () => navigation.navigate('Composer', {postId}),
    },
    deleteItem(
      noun,
      `Its comments, ${isEvent(post) ? 'RSVPs' : 'reactions'} and photos go with it.`,
      () => tryWrite(remove, 'Deleted.'),
    ),
  ];
  const words = (
    <Text size="lead" tone="body" lines={opened ? undefined : 8}>
      {post.body}
    </Text>
  );

  return (
    <Stack inset gap="xs" role="article" style={styles.post}>
      <Byline of={post} ownItems={ownItems} />
      {post.hiddenBy && <Notice text={HIDDEN_NOTICES[post.hiddenBy]} />}
      {post.body !== '' && (opened ? words : <Tap onPress={open}>{words}</Tap>)}
      {post.imageUrls.length > 0 && (
        <PhotoGrid
          urls={post.imageUrls}
          onOpen={photo => navigation.navigate('Photos', {postId, photo})}
        />
      )}
      {post.card && <ComparisonCardView card={post.card} />}
      {isEvent(post) && (
        <EventCard event={post} onOpen={opened ? undefined : open} />
      )}
      <Row>
        <Reactions post={post} />
        <Stack fill />
        <Tap
          row
          label={countOf(post.counts.comments, 'comment')}
          onPress={open}
          style={styles.comments}>
          <MessageCircle size={18} color={colors.muted} />
          <Text tone="muted" tabular>
            {post.counts.comments}
          </Text>
        </Tap>
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  post: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  pill: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.switch,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  chosen: {borderColor: colors.muted, backgroundColor: colors.selected},
  comments: {justifyContent: 'flex-end', gap: space.xs},
});
