import {useState} from 'react';
import {localDay, type Day} from '../../../domain/sports/days';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import {matchupOf, statusLabel} from '../../../domain/sports/labels';
import type {Game} from '../../../domain/sports/models';
import {useRead} from '../../hooks/app/useRead';
import {gameRead, gamesOnRead} from '../../services/sports/games';
import {tipoffDay, tipoffTime} from '../../utils/dates';
import {DateStrip} from '../games/DateStrip';
import {closeAnd, showSheet} from '../sheets/sheet';
import {Crest} from '../ui/Avatar';
import {ListRow} from '../ui/ListRow';
import {SearchList} from '../ui/SearchList';
import {Loaded} from '../ui/States';
import {useFieldValue} from './Field';
import {PickField} from './PickField';

function GameChooser({onPick}: {onPick(game: Game): void}) {
  const [day, setDay] = useState<Day>(localDay(Date.now()));
  const games = useRead(gamesOnRead(day));
  const row = (game: Game) => (
    <ListRow
      title={matchupOf(game)}
      detail={isUpcoming(game) ? tipoffTime(game) : statusLabel(game)}
      leading={<Crest team={game.home} size={32} />}
      onPress={closeAnd(() => onPick(game))}
    />
  );
  return (
    <>
      <DateStrip day={day} onChange={setDay} />
      <Loaded of={games}>
        {all => (
          <SearchList
            label="Search this day’s games"
            items={all}
            textOf={matchupOf}
            renderRow={row}
          />
        )}
      </Loaded>
    </>
  );
}

interface GameFieldProps {
  label: string;
  optional?: boolean;
  onPick?(game: Game): void;
}

export function GameField({label, optional, onPick}: GameFieldProps) {
  const [gameId, setGameId] = useFieldValue<string | null>('gameId');
  const {data: game} = useRead(gameId && gameRead(gameId));
  const pick = (picked: Game) =>
    setGameId(picked.id).then(() => onPick?.(picked));
  return (
    <PickField
      name="gameId"
      label={label}
      picked={game && `${matchupOf(game)} · ${tipoffDay(game)}`}
      placeholder="Pick a game"
      onPress={() =>
        showSheet({
          title: 'Pick a game',
          tall: true,
          body: <GameChooser onPick={pick} />,
        })
      }
      onClear={optional ? () => setGameId(null) : undefined}
    />
  );
}
