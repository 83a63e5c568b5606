import {useNavigation} from '@react-navigation/native';
import {silenceReason} from '../../../domain/account/models';
import {countOf, dotted} from '../../../domain/text';
import {OwnCreatorCard} from '../../components/marketplace/OwnCreatorCard';
import {SignInPrompt} from '../../components/page/Gates';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {NotificationSettings} from '../../components/profile/NotificationSettings';
import {pickOwnTeam} from '../../components/profile/OwnTeamPicker';
import {ProfileHeader} from '../../components/profile/ProfileHeader';
import {askFirst} from '../../components/sheets/menus';
import {Section} from '../../components/ui/Card';
import {
  BookOpen,
  Lock,
  LogOut,
  Mail,
  ShieldCheck,
  Shirt,
  Star,
  Trash2,
  UserRoundX,
} from '../../components/ui/icons';
import {Stack} from '../../components/ui/Layout';
import {LinkRow, ListRow} from '../../components/ui/ListRow';
import {Notice} from '../../components/ui/Notice';
import {NotLoaded} from '../../components/ui/States';
import {useAccountExits} from '../../hooks/account/useAccountExits';
import {useFollows} from '../../hooks/account/useFollows';
import {useViewer} from '../../hooks/account/useViewer';

export function ProfileScreen() {
  const navigation = useNavigation();
  const {uid, user, account, isModerator} = useViewer();
  const {leagueIds, teamIds, playerIds} = useFollows();
  const {signOut, unfinishedDeletion} = useAccountExits();
  const silence = user && silenceReason(user, Date.now());
  const following = Object.entries({
    league: leagueIds,
    team: teamIds,
    player: playerIds,
  }).map(([noun, ids]) => ids.length && countOf(ids.length, noun));
  const confirmSignOut = () =>
    askFirst({
      title: 'Sign out?',
      text: 'Drafts saved on this phone are cleared. Your account stays as it is.',
      confirmLabel: 'Sign out',
      onConfirm: signOut,
    });

  return (
    <Screen title="Profile" tint={user?.team?.color ?? undefined}>
      <Page>
        {user && <ProfileHeader user={user} />}
        {user === undefined && <NotLoaded of={account} rows={2} />}
        {user === null && !unfinishedDeletion && (
          <SignInPrompt reason="chat, post and follow" />
        )}
        {silence ? <Notice text={silence} /> : null}
        {unfinishedDeletion && (
          <Notice text="Deleting your account didn’t finish. Open Delete account to run it again." />
        )}
        <Stack>
          {isModerator && (
            <LinkRow
              icon={ShieldCheck}
              title="Moderator console"
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
          <LinkRow
            icon={Star}
            title="Following"
            detail={dotted(...following) || 'Nobody yet'}
            onPress={() => navigation.navigate('Following')}
          />
          {user && (
            <LinkRow
              icon={Shirt}
              title="Team beside your handle"
              detail={user.team?.abbreviation ?? 'None'}
              onPress={pickOwnTeam}
            />
          )}
          {user && (
            <LinkRow
              icon={UserRoundX}
              title="Blocked fans"
              onPress={() => navigation.navigate('Blocked')}
            />
          )}
        </Stack>
        {user && <NotificationSettings user={user} />}
        {user && <OwnCreatorCard />}
        <Section title="About">
          <Stack>
            <LinkRow
              icon={BookOpen}
              title="Community rules"
              onPress={() => navigation.navigate('Rules')}
            />
            <LinkRow
              icon={Lock}
              title="Privacy"
              onPress={() => navigation.navigate('Privacy')}
            />
            <LinkRow
              icon={Mail}
              title="Contact"
              onPress={() => navigation.navigate('Contact')}
            />
            {uid && (
              <ListRow
                icon={LogOut}
                title="Sign out"
                onPress={confirmSignOut}
              />
            )}
            {uid && (
              <LinkRow
                icon={Trash2}
                tone="danger"
                title="Delete account"
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            )}
          </Stack>
        </Section>
      </Page>
    </Screen>
  );
}
