import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {ActionLog} from '../../components/moderation/ActionLog';
import {Applications} from '../../components/moderation/Applications';
import {ReportQueue} from '../../components/moderation/ReportQueue';
import {Screen} from '../../components/page/Screen';
import {ClipboardList, Newspaper, Tv} from '../../components/ui/icons';
import {Stack} from '../../components/ui/Layout';
import {LinkRow} from '../../components/ui/ListRow';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {useView} from '../../hooks/app/useView';

function Desk() {
  const navigation = useNavigation();
  return (
    <Stack inset>
      <LinkRow
        icon={Tv}
        title="Where to watch"
        detail="Add a broadcaster, or a link to one"
        onPress={() => navigation.navigate('BroadcastForm')}
      />
      <LinkRow
        icon={Newspaper}
        title="News story"
        detail="Link to a story and tag it"
        onPress={() => navigation.navigate('NewsForm')}
      />
      <LinkRow
        icon={ClipboardList}
        title="Stat line"
        detail="Add or correct a player’s game"
        onPress={() => navigation.navigate('StatLineForm')}
      />
    </Stack>
  );
}

const TITLES = {
  reports: 'Reports',
  creators: 'Creators',
  add: 'Add',
  log: 'Log',
};
const VIEWS = {
  reports: ReportQueue,
  creators: Applications,
  add: Desk,
  log: ActionLog,
};

export function ModerationScreen(
  _: StaticScreenProps<{view?: keyof typeof TITLES} | undefined>,
) {
  const switcher = useView(TITLES);
  const View = VIEWS[switcher.value];
  return (
    <Screen title="Moderator console">
      <Stack inset>
        <PillSwitch {...switcher} />
      </Stack>
      <View />
    </Screen>
  );
}
