import {StyleSheet} from 'react-native';
import type {Comment, Post} from '../../../domain/community/models';
import {dotted} from '../../../domain/text';
import {useProfile, useUid} from '../../hooks/account/useViewer';
import {space} from '../../styles/tokens';
import {timeAgo} from '../../utils/dates';
import {useSafetyMenu} from '../moderation/useSafetyMenu';
import {showMenu, type MenuItem} from '../sheets/menus';
import {FanAvatar} from '../ui/Avatar';
import {IconButton} from '../ui/Button';
import {Ellipsis} from '../ui/icons';
import {Row} from '../ui/Layout';
import {Caption, Text} from '../ui/Text';

const ROLES = {fan: '', creator: 'Creator', moderator: 'Moderator'};

interface BylineProps {
  of: Post | Comment;
  /** What its author can do with it. */
  ownItems: MenuItem[];
}

export function Byline({of, ownItems}: BylineProps) {
  const {id, authorId, createdAt, editedAt} = of;
  const targetType = 'postId' in of ? 'comment' : 'post';
  const author = useProfile(authorId);
  const isOwn = useUid() === authorId && authorId !== null;
  const safetyItems = useSafetyMenu();
  const openMenu = () =>
    showMenu(
      isOwn ? `Your ${targetType}` : author.handle,
      isOwn
        ? ownItems
        : safetyItems(
            {targetType, targetId: id},
            authorId ? {id: authorId, handle: author.handle} : null,
          ),
    );
  return (
    <Row>
      <FanAvatar fan={author} size={targetType === 'post' ? 36 : 28} />
      <Text fill weight="semibold" lines={2}>
        {author.handle}
        <Caption>{` · ${dotted(author.team?.abbreviation, ROLES[author.role], timeAgo(createdAt), editedAt && 'edited')}`}</Caption>
      </Text>
      <IconButton
        icon={Ellipsis}
        tone="muted"
        size={18}
        label={`Options for this ${targetType}`}
        onPress={openMenu}
        style={styles.more}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  more: {marginRight: -space.sm},
});
