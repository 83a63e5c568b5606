import {sort} from 'd3-array';
import type {ChatRoom} from '../../../domain/chat/models';
import {SLOW_MODE_CHOICES} from '../../../domain/chat/pace';
import type {CardRequest} from '../../../domain/stats/cards';
import {useViewer} from '../../hooks/account/useViewer';
import {tryWrite} from '../../hooks/app/toast';
import {useRead} from '../../hooks/app/useRead';
import {useCallServer} from '../../hooks/app/useServices';
import {boxScoreRead} from '../../services/sports/games';
import {pickOwnTeam} from '../profile/OwnTeamPicker';
import {showMenu} from '../sheets/menus';
import {PickerList, showPicker} from '../sheets/Picker';
import {showSheet} from '../sheets/sheet';
import {Avatar} from '../ui/Avatar';
import {ArrowLeftRight, ClipboardList, Hourglass, Shirt} from '../ui/icons';
import {NotLoaded} from '../ui/States';

interface PlayersInGameProps {
  room: ChatRoom;
  except?: string;
  onPick(playerId: string): void;
}

/** Names only, in an order that says nothing of how the game is going. */
function PlayersInGame({room, except, onPick}: PlayersInGameProps) {
  const box = useRead(boxScoreRead(room.id), {live: true});
  const choices = sort(box.data?.lines ?? [], line => line.name).flatMap(
    ({playerId, name, photoUrl, teamId}) => {
      const team = teamId === room.home?.id ? room.home : room.away;
      const leading = <Avatar name={name} uri={photoUrl} color={team?.color} />;
      return playerId && playerId !== except
        ? {value: playerId, label: name, detail: team?.name, leading}
        : [];
    },
  );
  return box.data === undefined ? (
    <NotLoaded of={box} />
  ) : (
    <PickerList choices={choices} onPick={onPick} />
  );
}

export function useRoomExtras(
  room: ChatRoom,
  share: (card: CardRequest) => void,
) {
  const {user, isModerator} = useViewer();
  const call = useCallServer();
  const pick = (
    title: string,
    onPick: (playerId: string) => void,
    except?: string,
  ) =>
    showSheet({
      title,
      tall: true,
      body: <PlayersInGame room={room} except={except} onPick={onPick} />,
    });
  const pickPair = () =>
    pick('First player', firstId =>
      pick(
        'Second player',
        secondId =>
          share({
            kind: 'comparison',
            season: room.season,
            phase: 'regular',
            firstId,
            secondId,
          }),
        firstId,
      ),
    );
  const setSlowMode = () =>
    showPicker({
      title: 'Slow mode',
      value: SLOW_MODE_CHOICES.find(
        seconds => seconds === room.moderatorWaitSeconds,
      ),
      choices: SLOW_MODE_CHOICES.map(value => ({
        value,
        label: value
          ? `One message every ${value} seconds`
          : 'Only when the room is busy',
      })),
      onPick: seconds =>
        tryWrite(() => call('chat', 'setSlowMode', {gameId: room.id, seconds})),
    });

  return () =>
    showMenu('In this room', [
      {
        title: 'Share a player’s line',
        detail: 'Her numbers in this game so far',
        icon: ClipboardList,
        onPress: () =>
          pick('Whose line?', playerId => share({kind: 'line', playerId})),
      },
      {
        title: 'Share a comparison',
        detail: 'Two players’ seasons, side by side',
        icon: ArrowLeftRight,
        onPress: pickPair,
      },
      {
        title: 'Show your team',
        detail: user?.team
          ? `Now ${user.team.abbreviation}`
          : 'Beside your handle',
        icon: Shirt,
        onPress: pickOwnTeam,
      },
      isModerator && {
        title: 'Set slow mode',
        icon: Hourglass,
        onPress: setSlowMode,
      },
    ]);
}
