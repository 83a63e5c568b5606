import {createContext, useContext, useMemo} from 'react';
import {callerOf} from '../../services/data/callServer';
import type {AppServices} from '../../services/platform/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs to be inside <App>.');
  }
  return services;
}

export function useCallServer() {
  const {functions} = useServices();
  return useMemo(() => callerOf(functions), [functions]);
}
