import {useNavigation} from '@react-navigation/native';
import {SubjectRow} from '../../components/follows/SubjectRow';
import {ListPage} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {Button, IconButton} from '../../components/ui/Button';
import {Plus, Star} from '../../components/ui/icons';
import {Row, Stack} from '../../components/ui/Layout';
import {Empty} from '../../components/ui/States';
import {useFollows, usePick} from '../../hooks/account/useFollows';
import {useSubjects} from '../../hooks/sports/useSubjects';

export function FollowingScreen() {
  const navigation = useNavigation();
  const {ids} = useFollows();
  const subjects = useSubjects();
  const pick = usePick();
  const followMore = {
    label: 'Follow more',
    onPress: () => navigation.navigate('Onboarding'),
  };
  return (
    <Screen
      title="Following"
      action={<IconButton icon={Plus} {...followMore} />}>
      <ListPage
        of={{
          ...subjects,
          data: subjects.data?.filter(subject => ids.has(subject.targetId)),
        }}
        empty={
          <Empty
            icon={Star}
            title="You follow nobody yet"
            text="Only you can see who you follow."
            action={{...followMore, label: 'Follow teams'}}
          />
        }
        renderRow={subject => (
          <Row>
            <Stack fill>
              <SubjectRow subject={subject} />
            </Stack>
            <Button
              kind="secondary"
              label="Unfollow"
              spokenLabel={`Unfollow ${subject.name}`}
              onPress={() => pick(subject, false)}
            />
          </Row>
        )}
      />
    </Screen>
  );
}
