import {FollowTeamsCard} from '../../components/home/FollowTeamsCard';
import {GamesAhead, LatestResults} from '../../components/home/HomeGames';
import {HomeNews} from '../../components/home/HomeNews';
import {YourPlayers} from '../../components/home/YourPlayers';
import {AfterFirstPaint} from '../../components/page/AfterFirstPaint';
import {StaleNotice} from '../../components/page/Banners';
import {Page} from '../../components/page/Page';
import {TabScreen} from '../../components/page/Screen';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {Skeleton} from '../../components/ui/States';
import {useHomeFocus} from '../../hooks/sports/useHomeFocus';

export function HomeScreen() {
  const {scope, players, tags, followsNothing, switcher} = useHomeFocus();
  return (
    <TabScreen>
      <Page>
        {switcher && <PillSwitch {...switcher} />}
        <StaleNotice />
        {followsNothing && <FollowTeamsCard />}
        {scope ? (
          <>
            <GamesAhead scope={scope} />
            <YourPlayers players={players} />
            <AfterFirstPaint>
              <HomeNews tags={tags} />
              <LatestResults scope={scope} />
            </AfterFirstPaint>
          </>
        ) : (
          <Skeleton />
        )}
      </Page>
    </TabScreen>
  );
}
