import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {sort} from 'd3-array';
import {useMemo, useState} from 'react';
import {leagueOf} from '../../../domain/ids';
import {countOf} from '../../../domain/text';
import {Bar} from '../../components/charts/Bar';
import {subjectRowProps} from '../../components/follows/SubjectRow';
import {TeamTile} from '../../components/follows/TeamTile';
import {Footer, Screen} from '../../components/page/Screen';
import {Button} from '../../components/ui/Button';
import {Stack} from '../../components/ui/Layout';
import {CheckRow} from '../../components/ui/ListRow';
import {SearchList} from '../../components/ui/SearchList';
import {Loaded} from '../../components/ui/States';
import {Caption, Text, Title} from '../../components/ui/Text';
import {useFollows, usePick} from '../../hooks/account/useFollows';
import {
  searchTextOf,
  useSubjects,
  type Subject,
} from '../../hooks/sports/useSubjects';
import {colors} from '../../styles/tokens';

const STEPS = [
  {
    type: 'league',
    title: 'What do you watch?',
    text: 'Follow a league to see all of its games and news.',
  },
  {
    type: 'team',
    title: 'Who do you root for?',
    text: 'Their games, stats and news will lead your Home.',
  },
  {
    type: 'player',
    title: 'Any favorite players?',
    text: 'You’ll see their stat lines after every game.',
  },
] as const;

function Choices({
  type,
  subjects,
}: {
  type: Subject['targetType'];
  subjects: Subject[];
}) {
  const {ids: followed} = useFollows();
  const pick = usePick();
  // Earlier steps' picks set the order, which must then hold still under her thumb.
  const [earlier] = useState(followed);
  const choices = useMemo(
    () =>
      sort(
        subjects.filter(subject => subject.targetType === type),
        subject => !earlier.has(subject.team?.id ?? ''),
        subject => !earlier.has(leagueOf(subject.targetId)),
      ),
    [earlier, subjects, type],
  );

  function row(subject: Subject) {
    const {targetType, targetId, team} = subject;
    const checked = followed.has(targetId);
    const choice = {
      checked,
      onPress: () => pick({targetType, targetId}, !checked),
    };
    return type === 'team' && team ? (
      <TeamTile team={team} {...choice} />
    ) : (
      <CheckRow {...subjectRowProps(subject)} {...choice} />
    );
  }
  return (
    <SearchList
      label={`Search ${type}s`}
      items={choices}
      textOf={searchTextOf}
      columns={type === 'team' ? 3 : 1}
      renderRow={row}
    />
  );
}

export function OnboardingScreen() {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const {type, title, text} = STEPS[index]!;
  const picked = useFollows().targets.filter(
    target => target.targetType === type,
  ).length;
  const isLast = index === STEPS.length - 1;
  const finish = () =>
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});

  // Going back, by the header or Android's button, undoes one step.
  usePreventRemove(index > 0, ({data: {action}}) =>
    action.type === 'NAVIGATE'
      ? navigation.dispatch(action)
      : setIndex(index - 1),
  );

  const progress = (
    <>
      <Stack fill>
        <Bar share={(index + 1) / STEPS.length} color={colors.button} />
      </Stack>
      <Caption
        weight="semibold"
        tabular>{`${index + 1} / ${STEPS.length}`}</Caption>
    </>
  );
  const footer = (
    <Footer>
      <Button
        label={`${isLast ? 'Finish' : 'Continue'}${picked ? ` with ${countOf(picked, type)}` : ''}`}
        onPress={isLast ? finish : () => setIndex(index + 1)}
      />
    </Footer>
  );
  return (
    <Screen
      title={progress}
      action={<Button kind="plain" label="Skip" onPress={finish} />}
      footer={footer}>
      <Stack fill inset gap="md">
        <Stack gap="xs">
          <Title>{title}</Title>
          <Text tone="muted">{text}</Text>
        </Stack>
        <Loaded of={useSubjects()}>
          {subjects => <Choices key={type} type={type} subjects={subjects} />}
        </Loaded>
      </Stack>
    </Screen>
  );
}
