import {useViewer} from '../../hooks/account/useViewer';
import {tryWrite} from '../../hooks/app/toast';
import {useCallServer} from '../../hooks/app/useServices';
import {useSubjects} from '../../hooks/sports/useSubjects';
import {subjectChoice} from '../follows/SubjectRow';
import {PickerList} from '../sheets/Picker';
import {showSheet} from '../sheets/sheet';
import {Loaded} from '../ui/States';

function Teams() {
  const call = useCallServer();
  const {user} = useViewer();
  return (
    <Loaded of={useSubjects()}>
      {subjects => (
        <PickerList<string | null>
          value={user?.team?.id ?? null}
          choices={[
            {value: null, label: 'No team'},
            ...subjects
              .filter(subject => subject.targetType === 'team')
              .map(subjectChoice),
          ]}
          onPick={teamId =>
            tryWrite(() => call('account', 'setTeam', {teamId}), 'Saved.')
          }
        />
      )}
    </Loaded>
  );
}

export const pickOwnTeam = () =>
  showSheet({
    title: 'The team beside your handle',
    tall: true,
    body: <Teams />,
  });
