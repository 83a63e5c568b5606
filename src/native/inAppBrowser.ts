import {openBrowser} from '@swan-io/react-native-browser';
import {colors} from '../styles/tokens';

export function openInAppBrowser(url: string): Promise<void> {
  return openBrowser(url, {
    barTintColor: colors.page,
    controlTintColor: colors.primary,
  });
}
