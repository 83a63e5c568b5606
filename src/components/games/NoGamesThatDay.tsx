import {dayOfGame, type Day} from '../../../domain/sports/days';
import {useRead} from '../../hooks/app/useRead';
import {nearestGamesRead, type GameScope} from '../../services/sports/games';
import {tipoffDay} from '../../utils/dates';
import {Button} from '../ui/Button';
import {CalendarDays} from '../ui/icons';
import {Empty} from '../ui/States';

interface NoGamesThatDayProps {
  day: Day;
  scope: GameScope;
  onJump(day: Day): void;
}

export function NoGamesThatDay({day, scope, onJump}: NoGamesThatDayProps) {
  const nearest = useRead(nearestGamesRead(scope, day)).data ?? [];
  const next = nearest.find(game => dayOfGame(game) > day);
  const last = nearest.filter(game => dayOfGame(game) < day).at(-1);
  return (
    <Empty
      icon={CalendarDays}
      title="No games this day"
      text="Swipe to another day, or jump to the nearest with a game.">
      {next && (
        <Button
          label={`Next: ${tipoffDay(next)}`}
          onPress={() => onJump(dayOfGame(next))}
        />
      )}
      {last && (
        <Button
          kind="secondary"
          label={`Last: ${tipoffDay(last)}`}
          onPress={() => onJump(dayOfGame(last))}
        />
      )}
    </Empty>
  );
}
