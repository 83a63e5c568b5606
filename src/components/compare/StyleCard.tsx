import {useState} from 'react';
import {STATS} from '../../../domain/stats/catalogue';
import type {StyleStatId} from '../../../domain/stats/similarity';
import {likenessOf} from '../../../domain/stats/words/likeness';
import {shortNames} from '../../../domain/stats/words/verdict';
import {StyleRadar} from '../charts/StyleRadar';
import {Card} from '../ui/Card';
import {Caption, Text} from '../ui/Text';
import {ComparedStat, type PairProps} from './SideBySide';

export function StyleCard({season, pair}: PairProps) {
  const [picked, setPicked] = useState<StyleStatId>('ptsPer36');
  const {alike, different} = likenessOf(season, ...pair);
  const sentence = `${alike}. ${shortNames(pair)[1]} ${different}.`;
  return (
    <Card title="Playing style" note="Tap a corner">
      <Text tone="body">{sentence}</Text>
      <StyleRadar
        season={season}
        pair={pair}
        summary={`Their styles on eight measures. ${sentence}`}
        picked={picked}
        onPick={setPicked}
      />
      <ComparedStat
        season={season}
        pair={pair}
        stat={STATS[picked]}
        label={STATS[picked].name}
      />
      <Caption>
        The similarity score compares these two shapes around the dashed ring,
        the league’s average. 100 is the same style, 50 is unrelated and 0 is
        opposite.
      </Caption>
    </Card>
  );
}
