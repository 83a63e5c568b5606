import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Game} from '../../../domain/sports/models';
import {space} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Stack} from '../ui/Layout';
import {GameRow} from './GameRow';

const SHOWN_AT_FIRST = 5;

interface GamesCardProps {
  title: string;
  games: Game[];
  action?: {label: string; onPress(): void};
}

export function GamesCard({title, games, action}: GamesCardProps) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? games : games.slice(0, SHOWN_AT_FIRST);
  return games.length > 0 ? (
    <Card title={title} action={action} style={styles.card}>
      <Stack role="group" aria-label={title}>
        {shown.map(game => (
          <GameRow key={game.id} dated game={game} />
        ))}
        {shown.length < games.length && (
          <Button
            kind="plain"
            label={`Show all ${games.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Stack>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  card: {paddingBottom: space.xs},
});
