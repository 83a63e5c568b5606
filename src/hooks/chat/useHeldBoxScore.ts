import {useState} from 'react';
import type {BoxScore} from '../../../domain/sports/models';
import {SECOND} from '../../../domain/time';
import {boxScoreRead} from '../../services/sports/games';
import {useRead} from '../app/useRead';
import {useSeenUpTo} from './useStreamClock';

const VERSIONS_KEPT = 20;

/** The live box score as it stood when her stream was there. */
export function useHeldBoxScore(gameId: string) {
  const latest = useRead(boxScoreRead(gameId), {live: true});
  const seenUpTo = useSeenUpTo();
  const [versions, setVersions] = useState<BoxScore[]>([]);
  if (latest.data && latest.data !== versions.at(-1)) {
    setVersions([...versions, latest.data].slice(-VERSIONS_KEPT));
  }
  return {
    latest,
    held: versions.filter(box => box.updatedAt <= seenUpTo).at(-1),
    secondsToWait: Math.ceil(
      ((versions[0]?.updatedAt ?? 0) - seenUpTo) / SECOND,
    ),
  };
}
