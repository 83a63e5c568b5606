import type {PlayerSeason, Season} from '../../../domain/stats/season';
import {matchesOf} from '../../../domain/stats/similarity';
import {likenessOf} from '../../../domain/stats/words/likeness';
import {surname} from '../../../domain/text';
import {ScoreRing} from '../charts/ScoreRing';
import {Section} from '../ui/Card';
import {Stack} from '../ui/Layout';
import {playerDetail, PlayerRow} from './PlayerRow';

interface SimilarPlayersProps {
  season: Season;
  player: PlayerSeason;
  onCompare(firstId: string, secondId: string): void;
}

export function SimilarPlayers({
  season,
  player,
  onCompare,
}: SimilarPlayersProps) {
  const matches = matchesOf(season, player);
  const title = `Plays like ${surname(player.name)}`;
  return matches.length > 0 ? (
    <Section title={title} note="Style, not quality">
      <Stack role="group" aria-label={title}>
        {matches.map(match => {
          const {alike, different} = likenessOf(season, player, match.player);
          return (
            <PlayerRow
              key={match.player.id}
              player={match.player}
              detail={`${alike}. She ${different}.\n${playerDetail(match.player)}`}
              trailing={<ScoreRing score={match.score} />}
              onPress={() => onCompare(player.id, match.player.id)}
            />
          );
        })}
      </Stack>
    </Section>
  ) : null;
}
