import type {StaticScreenProps} from '@react-navigation/native';
import {leagueOf} from '../../../domain/ids';
import {matchupOf} from '../../../domain/sports/labels';
import {dotted} from '../../../domain/text';
import {WatchParties} from '../../components/community/WatchParties';
import {GameAccount, GamePreview} from '../../components/games/GameDetails';
import {GameHero} from '../../components/games/GameHero';
import {WhereToWatch} from '../../components/games/WhereToWatch';
import {StaleNotice} from '../../components/page/Banners';
import {Page} from '../../components/page/Page';
import {Screen} from '../../components/page/Screen';
import {ShareButton} from '../../components/page/ShareButton';
import {CalendarDays} from '../../components/ui/icons';
import {Empty, Loaded} from '../../components/ui/States';
import {Caption} from '../../components/ui/Text';
import {useRead} from '../../hooks/app/useRead';
import {useLeague} from '../../hooks/sports/useLeagues';
import {gameRead} from '../../services/sports/games';
import {tipoffDay} from '../../utils/dates';

const KINDS = {
  regular: '',
  playoff: ' playoffs',
  preseason: ' preseason',
  exhibition: ' exhibition',
};

export function GameScreen({
  route: {params},
}: StaticScreenProps<{gameId: string}>) {
  const stored = useRead(gameRead(params.gameId), {live: true});
  const league = useLeague(leagueOf(params.gameId));
  const {data} = stored;
  return (
    <Screen
      title={
        data
          ? (data.note ?? `${league?.shortName ?? 'Game'}${KINDS[data.kind]}`)
          : 'Game'
      }
      action={data && <ShareButton title={matchupOf(data)} />}>
      <Page>
        <Loaded of={stored} what="game">
          {game => {
            const {home, away, status} = game;
            const Details =
              status === 'live' || status === 'final'
                ? GameAccount
                : GamePreview;
            return (
              <>
                {status !== 'final' && <StaleNotice leagueId={game.leagueId} />}
                <GameHero game={game}>
                  <WhereToWatch game={game} />
                  <Caption align="center">
                    {dotted(tipoffDay(game), game.venue)}
                  </Caption>
                </GameHero>
                {home && away ? (
                  <Details game={game} home={home} away={away} />
                ) : (
                  <Empty
                    icon={CalendarDays}
                    title="Teams to be decided"
                    text="Earlier games will settle who plays."
                  />
                )}
                <WatchParties game={game} />
              </>
            );
          }}
        </Loaded>
      </Page>
    </Screen>
  );
}
