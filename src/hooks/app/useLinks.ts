import {useRoutePath} from '@react-navigation/native';
import {Linking} from 'react-native';
import {showToast} from './toast';
import {useServices} from './useServices';

const explain = () => showToast('That link couldn’t be opened.');

export const openOutside = (url: string) => Linking.openURL(url).catch(explain);

export function useOpenInApp() {
  const {device} = useServices();
  return (url: string) => device.openInAppBrowser(url).catch(explain);
}

export function useShareScreen() {
  const {device, linkOrigin} = useServices();
  const path = useRoutePath();
  return (title: string) =>
    device
      .shareLink(title, linkOrigin + path)
      .catch(() => showToast('That couldn’t be shared.'));
}
