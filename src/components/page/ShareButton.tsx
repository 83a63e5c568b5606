import {useShareScreen} from '../../hooks/app/useLinks';
import {IconButton} from '../ui/Button';
import {Share} from '../ui/icons';

export function ShareButton({title}: {title: string}) {
  const shareScreen = useShareScreen();
  return (
    <IconButton icon={Share} label="Share" onPress={() => shareScreen(title)} />
  );
}
