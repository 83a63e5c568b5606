import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import {create} from 'zustand';
import {SECOND} from '../../../domain/time';
import type {Read} from './read';

const SILENCE_MEANS_OFFLINE = 4 * SECOND;

export const useConnection = create(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export const isOffline = (
  {hasNetwork, serverAnswers} = useConnection.getState(),
) => !hasNetwork || !serverAnswers;

/** Tries again now. Left alone, Firestore waits up to a minute between tries. */
export const reconnect = (db: Firestore) =>
  disableNetwork(db).then(() => enableNetwork(db));

/** Tracks the phone's network, and by a listener on `probe`, whether Firestore answers over it. */
export function watchConnection(
  db: Firestore,
  probe: Read<unknown>,
): () => void {
  // NetInfo's own probe would ask a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  onlineManager.setEventListener(setOnline =>
    useConnection.subscribe(() => setOnline(!isOffline())),
  );

  let silence: ReturnType<typeof setTimeout> | undefined;
  const lost = () => {
    silence ??= setTimeout(
      () => useConnection.setState({serverAnswers: false}),
      SILENCE_MEANS_OFFLINE,
    );
  };
  const next = () => {
    clearTimeout(silence);
    silence = undefined;
    useConnection.setState({serverAnswers: true});
  };
  lost();
  const stopProbe = probe.listen(db, {next, lost, error: lost});
  const stopNetInfo = NetInfo.addEventListener(({isConnected}) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork && !useConnection.getState().hasNetwork) {
      reconnect(db);
    }
    useConnection.setState({hasNetwork});
  });
  return () => {
    clearTimeout(silence);
    stopProbe();
    stopNetInfo();
  };
}
