import {
  MUTE_MINUTES,
  REPORT_REASONS,
  type Target,
} from '../../../domain/moderation/models';
import {useSafety} from '../../hooks/account/useSafety';
import {useSignInGate} from '../../hooks/account/useSignInGate';
import {useViewer} from '../../hooks/account/useViewer';
import {useModeration} from '../../hooks/moderation/useModeration';
import {askFirst, showMenu, type MenuItem} from '../sheets/menus';
import {Ban, EyeOff, Flag, UserRoundX, VolumeX} from '../ui/icons';

interface Fan {
  id: string;
  handle: string;
}

export function useSanctions() {
  const moderation = useModeration();
  return ({id, handle}: Fan): MenuItem[] => [
    {
      title: `Mute ${handle}`,
      icon: VolumeX,
      onPress: () =>
        showMenu(
          `Mute ${handle} for`,
          Object.entries(MUTE_MINUTES).map(([title, minutes]) => ({
            title,
            onPress: () => moderation.mute(id, minutes),
          })),
        ),
    },
    {
      title: `Ban ${handle}`,
      icon: Ban,
      tone: 'danger',
      onPress: () =>
        askFirst({
          title: `Ban ${handle}?`,
          text: 'She can still read, but not post, chat or react until a moderator lifts the ban.',
          confirmLabel: 'Ban',
          onConfirm: () => moderation.ban(id),
        }),
    },
  ];
}

/** What can be done about someone else's post, comment or message. */
export function useSafetyMenu() {
  const {isModerator} = useViewer();
  const safety = useSafety();
  const moderation = useModeration();
  const sanctionsFor = useSanctions();
  const report = useSignInGate('report', 'report it', (target: Target) =>
    showMenu(
      'What’s wrong with it?',
      REPORT_REASONS.map(title => ({
        title,
        onPress: () => safety.report(target, title),
      })),
    ),
  );
  const block = useSignInGate('block', 'block someone', (fan: Fan, uid) =>
    askFirst({
      title: `Block ${fan.handle}?`,
      text: 'You won’t see their posts, comments or messages, and they won’t be told.',
      confirmLabel: 'Block',
      onConfirm: () => safety.block(uid, fan.id, true),
    }),
  );
  return (target: Target, author: Fan | null) => [
    {title: 'Report', icon: Flag, onPress: () => report(target)},
    author && {
      title: `Block ${author.handle}`,
      icon: UserRoundX,
      onPress: () => block(author),
    },
    isModerator && {
      title: 'Hide for everyone',
      icon: EyeOff,
      onPress: () => moderation.hide(target),
    },
    ...(isModerator && author ? sanctionsFor(author) : []),
  ];
}
