import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {Millis} from '../../../domain/time';

/** The time, renewed every `step` while the screen is in front. */
export function useNow(step: Millis): Millis {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(last => (Date.now() - last >= step ? Date.now() : last));
      const timer = setInterval(() => setNow(Date.now()), step);
      return () => clearInterval(timer);
    }, [step]),
  );
  return now;
}
