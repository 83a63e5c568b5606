import {useNavigation} from '@react-navigation/native';
import {isEvent} from '../../../domain/community/models';
import {isUpcoming} from '../../../domain/sports/gameStatus';
import type {Game} from '../../../domain/sports/models';
import {useRead} from '../../hooks/app/useRead';
import {useWantedPosts} from '../../hooks/community/useFeed';
import {useOpenComposer} from '../../hooks/community/usePostDraft';
import {watchPartiesRead} from '../../services/community/posts';
import {Button} from '../ui/Button';
import {Section} from '../ui/Card';
import {UsersRound} from '../ui/icons';
import {EventCard} from './EventCard';

export function WatchParties({game}: {game: Game}) {
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const isAhead = isUpcoming(game);
  const parties =
    useWantedPosts(
      useRead((isAhead || game.status === 'live') && watchPartiesRead(game.id))
        .data,
    ) ?? [];
  return isAhead || parties.length > 0 ? (
    <Section title="Watch parties">
      {parties.filter(isEvent).map(event => (
        <EventCard
          key={event.id}
          event={event}
          onOpen={() => navigation.navigate('Post', {postId: event.id})}
        />
      ))}
      {isAhead && (
        <Button
          kind="secondary"
          icon={UsersRound}
          label="Host a watch party"
          onPress={() =>
            openComposer({
              type: 'watch_party',
              gameId: game.id,
              startAt: game.tipoffAt,
            })
          }
        />
      )}
    </Section>
  ) : null;
}
