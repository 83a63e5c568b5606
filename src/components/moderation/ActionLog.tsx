import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {LogEntry} from '../../../domain/moderation/models';
import {dotted} from '../../../domain/text';
import {useProfile} from '../../hooks/account/useViewer';
import {usePages} from '../../hooks/app/usePages';
import {useModeration} from '../../hooks/moderation/useModeration';
import {refresh} from '../../services/data/cache';
import {logPages} from '../../services/moderation/queue';
import {timeAgo} from '../../utils/dates';
import {ListPage} from '../page/Page';
import {showMenu} from '../sheets/menus';
import {ClipboardList, Undo2} from '../ui/icons';
import {ListRow} from '../ui/ListRow';
import {Empty} from '../ui/States';

function LogRow({
  entry: {action, moderatorId, subjectId, at},
}: {
  entry: LogEntry;
}) {
  const moderation = useModeration();
  const moderator = useProfile(moderatorId);
  const subject = useProfile(subjectId);
  return (
    <ListRow
      title={action}
      detail={dotted(
        subjectId && subject.handle,
        `by ${moderator.handle}`,
        timeAgo(at),
      )}
      disabled={!subjectId}
      onPress={() =>
        subjectId &&
        showMenu(subject.handle, [
          {
            title: 'Lift any mute or ban',
            icon: Undo2,
            onPress: () => moderation.reinstate(subjectId),
          },
        ])
      }
    />
  );
}

export function ActionLog() {
  useFocusEffect(
    useCallback(() => {
      refresh('moderationLog');
    }, []),
  );
  return (
    <ListPage
      of={usePages(logPages)}
      empty={
        <Empty
          icon={ClipboardList}
          title="No actions yet"
          text="Whatever a moderator does is listed here."
        />
      }
      renderRow={entry => <LogRow entry={entry} />}
    />
  );
}
