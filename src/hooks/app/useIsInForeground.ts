import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

export const useIsInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
