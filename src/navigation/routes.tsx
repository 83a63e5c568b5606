import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ModeratorsOnly} from '../components/page/Gates';
import {Screen} from '../components/page/Screen';
import {Missing} from '../components/ui/States';
import {CompareScreen} from '../screens/analytics/CompareScreen';
import {GlossaryScreen} from '../screens/analytics/GlossaryScreen';
import {PlayerScreen} from '../screens/analytics/PlayerScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {ComposerScreen} from '../screens/community/ComposerScreen';
import {PhotosScreen} from '../screens/community/PhotosScreen';
import {PostScreen} from '../screens/community/PostScreen';
import {ChatScreen} from '../screens/games/ChatScreen';
import {GameScreen} from '../screens/games/GameScreen';
import {NewsScreen} from '../screens/games/NewsScreen';
import {SearchScreen} from '../screens/games/SearchScreen';
import {TeamScreen} from '../screens/games/TeamScreen';
import {CreatorApplicationScreen} from '../screens/marketplace/CreatorApplicationScreen';
import {CreatorScreen} from '../screens/marketplace/CreatorScreen';
import {OfferingScreen} from '../screens/marketplace/OfferingScreen';
import {BroadcastFormScreen} from '../screens/moderation/BroadcastFormScreen';
import {ModerationScreen} from '../screens/moderation/ModerationScreen';
import {NewsFormScreen} from '../screens/moderation/NewsFormScreen';
import {StatLineFormScreen} from '../screens/moderation/StatLineFormScreen';
import {
  ContactScreen,
  PrivacyScreen,
  RulesScreen,
} from '../screens/profile/AboutScreens';
import {BlockedScreen} from '../screens/profile/BlockedScreen';
import {DeleteAccountScreen} from '../screens/profile/DeleteAccountScreen';
import {FollowingScreen} from '../screens/profile/FollowingScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {OnboardingScreen} from '../screens/setup/OnboardingScreen';
import {AnalyticsScreen} from '../screens/tabs/AnalyticsScreen';
import {CommunityScreen} from '../screens/tabs/CommunityScreen';
import {HomeScreen} from '../screens/tabs/HomeScreen';
import {MarketplaceScreen} from '../screens/tabs/MarketplaceScreen';
import {ScheduleScreen} from '../screens/tabs/ScheduleScreen';
import {SIGN_IN_PATH} from '../services/account/emailLink';
import {AppShell} from './AppShell';
import {TabBar} from './TabBar';

const tabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: {screen: HomeScreen, linking: ''},
    Schedule: {
      screen: ScheduleScreen,
      linking: ':view(schedule|standings)',
      initialParams: {view: 'schedule'},
    },
    Analytics: {screen: AnalyticsScreen, linking: 'analytics/:view?'},
    Community: {screen: CommunityScreen, linking: 'community/:view?'},
    Marketplace: {screen: MarketplaceScreen, linking: 'marketplace'},
  },
});

const NotFoundScreen = () => (
  <Screen>
    <Missing what="page" />
  </Screen>
);

export const routes = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: {headerShown: false},
  layout: ({children}) => <AppShell>{children}</AppShell>,
  screens: {
    Tabs: tabs,
    Onboarding: {screen: OnboardingScreen, linking: 'onboarding'},
    SignIn: {screen: SignInScreen, linking: SIGN_IN_PATH},
    Search: {screen: SearchScreen, linking: 'search'},
    News: {screen: NewsScreen, linking: 'news'},
    Game: {screen: GameScreen, linking: 'games/:gameId'},
    Chat: {screen: ChatScreen, linking: 'games/:gameId/chat'},
    Team: {screen: TeamScreen, linking: 'teams/:teamId'},
    Player: {screen: PlayerScreen, linking: 'players/:playerId'},
    Compare: {
      screen: CompareScreen,
      linking: 'compare/:season/:firstId/:secondId?',
    },
    Glossary: {screen: GlossaryScreen, linking: 'glossary'},
    Composer: {screen: ComposerScreen, linking: 'compose/:postId?'},
    Post: {screen: PostScreen, linking: 'posts/:postId'},
    Photos: {
      screen: PhotosScreen,
      linking: {path: 'posts/:postId/photos/:photo', parse: {photo: Number}},
    },
    Creator: {screen: CreatorScreen, linking: 'creators/:creatorId'},
    CreatorApplication: {
      screen: CreatorApplicationScreen,
      linking: 'marketplace/apply',
    },
    Offering: {
      screen: OfferingScreen,
      linking: 'marketplace/offering/:offeringId?',
    },
    Profile: {screen: ProfileScreen, linking: 'profile'},
    Following: {screen: FollowingScreen, linking: 'profile/following'},
    Blocked: {screen: BlockedScreen, linking: 'profile/blocked'},
    DeleteAccount: {screen: DeleteAccountScreen, linking: 'profile/delete'},
    Rules: {screen: RulesScreen, linking: 'rules'},
    Privacy: {screen: PrivacyScreen, linking: 'privacy'},
    Contact: {screen: ContactScreen, linking: 'contact'},
    NotFound: {screen: NotFoundScreen, linking: '*'},
  },
  groups: {
    Moderators: {
      screenLayout: ({children}) => <ModeratorsOnly>{children}</ModeratorsOnly>,
      screens: {
        Moderation: {screen: ModerationScreen, linking: 'moderation/:view?'},
        BroadcastForm: {
          screen: BroadcastFormScreen,
          linking: 'moderation/add/broadcast',
        },
        NewsForm: {screen: NewsFormScreen, linking: 'moderation/add/news'},
        StatLineForm: {
          screen: StatLineFormScreen,
          linking: 'moderation/add/stat-line',
        },
      },
    },
  },
});

type Routes = typeof routes;

declare module '@react-navigation/core' {
  interface RootNavigator extends Routes {}
}
