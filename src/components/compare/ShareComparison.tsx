import {useShareScreen} from '../../hooks/app/useLinks';
import {useOpenComposer} from '../../hooks/community/usePostDraft';
import {showMenu} from '../sheets/menus';
import {onceClosed} from '../sheets/sheet';
import {IconButton} from '../ui/Button';
import {Link, Share, UsersRound} from '../ui/icons';
import type {PairProps} from './SideBySide';

export function ShareComparison({
  season: {key},
  pair: [first, second],
}: PairProps) {
  const openComposer = useOpenComposer();
  const shareScreen = useShareScreen();
  const card = {
    kind: 'comparison',
    season: key.season,
    phase: key.phase,
    firstId: first.id,
    secondId: second.id,
  } as const;
  const choices = [
    {
      title: 'Post to Community',
      icon: UsersRound,
      onPress: () => openComposer({card}),
    },
    {
      title: 'Share a link',
      icon: Link,
      onPress: onceClosed(() =>
        shareScreen(`${first.name} and ${second.name}`),
      ),
    },
  ];
  return (
    <IconButton
      icon={Share}
      label="Share"
      onPress={() => showMenu('Share this comparison', choices)}
    />
  );
}
