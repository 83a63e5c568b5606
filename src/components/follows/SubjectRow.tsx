import {useNavigation} from '@react-navigation/native';
import type {Subject} from '../../hooks/sports/useSubjects';
import {ListRow} from '../ui/ListRow';
import {SubjectPicture} from './SubjectPicture';

export const subjectRowProps = (subject: Subject) => ({
  title: subject.name,
  detail: subject.detail,
  leading: <SubjectPicture subject={subject} />,
});

export const subjectChoice = (subject: Subject) => ({
  ...subjectRowProps(subject),
  value: subject.targetId,
  label: subject.name,
});

export function SubjectRow({
  subject,
  followed,
}: {
  subject: Subject;
  followed?: boolean;
}) {
  const navigation = useNavigation();
  const id = subject.targetId;
  const openers = {
    league: () =>
      navigation.navigate(
        'Tabs',
        {screen: 'Schedule', params: {view: 'standings', league: id}},
        {pop: true},
      ),
    team: () => navigation.navigate('Team', {teamId: id}),
    player: () => navigation.navigate('Player', {playerId: id}),
  };
  return (
    <ListRow
      {...subjectRowProps(subject)}
      followed={followed}
      onPress={openers[subject.targetType]}
    />
  );
}
