import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {blocksRead, followsRead, userRead} from '../../services/account/fans';
import {useSession, watchSession} from '../../services/account/session';
import {forgetCachedData, keepLive} from '../../services/data/cache';
import {watchConnection} from '../../services/data/connection';
import {loadDeviceCache} from '../../services/data/deviceCache';
import {loadDeviceStores} from '../../services/data/deviceStore';
import type {Read} from '../../services/data/read';
import type {Backend} from '../../services/platform/appServices';
import {leaguesRead} from '../../services/sports/leagues';

const stopAll = (stops: (() => void)[]) => () => stops.forEach(stop => stop());

/** Loads what the device has saved, then starts the listeners that every screen relies on. */
export function useStartup({auth, db}: Backend): boolean {
  const [isReady, setReady] = useState(false);
  const uid = useSession(session => session.uid);

  useEffect(() => {
    Promise.allSettled([loadDeviceCache(), loadDeviceStores()]).then(() =>
      setReady(true),
    );
    const appState = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return stopAll([watchConnection(db, leaguesRead), () => appState.remove()]);
  }, [db]);

  useEffect(() => (isReady ? watchSession(auth) : undefined), [auth, isReady]);

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const hers: Read<unknown>[] = uid
      ? [userRead(uid), followsRead(uid), blocksRead(uid)]
      : [];
    const stop = stopAll(
      [leaguesRead, ...hers].map(read => keepLive(db, read)),
    );
    return () => {
      stop();
      if (uid && uid !== useSession.getState().uid) {
        // Even which screens were cached says something about her.
        forgetCachedData();
      }
    };
  }, [db, isReady, uid]);

  return isReady;
}
