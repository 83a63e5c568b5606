import {CalendarDays} from '../ui/icons';
import {Empty} from '../ui/States';

export const NoLeagues = () => (
  <Empty
    icon={CalendarDays}
    title="No leagues yet"
    text="The first season is on its way. This screen fills in by itself."
  />
);
