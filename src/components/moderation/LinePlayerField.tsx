import {useFormikContext} from 'formik';
import {mapValues, pick, uniqBy} from 'es-toolkit';
import {COUNT_KEYS} from '../../../domain/stats/counts';
import {useRead} from '../../hooks/app/useRead';
import {useEveryone} from '../../hooks/sports/useLeagues';
import {boxScoreRead, gameRead} from '../../services/sports/games';
import {PickField} from '../forms/PickField';
import {showPicker} from '../sheets/Picker';

/** Picks a player from either team, and starts from her line if the game has one. */
export function LinePlayerField() {
  const {values, setValues} = useFormikContext<{
    gameId: string;
    playerId: string;
  }>();
  const game = useRead(values.gameId && gameRead(values.gameId)).data;
  const lines =
    useRead(values.gameId && boxScoreRead(values.gameId), {live: true}).data
      ?.lines ?? [];
  const everyone = useEveryone().data;
  const choices = uniqBy(
    [
      ...lines.map(line => ({...line, id: line.playerId ?? ''})),
      ...(everyone?.players.values() ?? []),
    ]
      .filter(
        ({id, teamId}) =>
          everyone?.players.has(id) && game?.teamIds.includes(teamId),
      )
      .map(({id, name, teamId}) => ({
        value: id,
        label: name,
        detail: everyone?.teams.get(teamId)?.name,
      })),
    choice => choice.value,
  );

  function choose(playerId: string) {
    const line = lines.find(one => one.playerId === playerId);
    const typed = line && {
      starter: line.starter,
      counts: mapValues(pick(line, COUNT_KEYS), count =>
        String(Number(count.toFixed(2))),
      ),
    };
    setValues({...values, playerId, ...typed});
  }

  return (
    <PickField
      name="playerId"
      label="Player"
      picked={choices.find(choice => choice.value === values.playerId)?.label}
      placeholder={game ? 'Pick a player' : 'Pick the game first'}
      onPress={() =>
        game &&
        showPicker({
          title: 'Pick a player',
          choices,
          value: values.playerId,
          onPick: choose,
        })
      }
    />
  );
}
