import {
  createStaticNavigation,
  DarkTheme,
  getStateFromPath,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {CrashGuard} from '../components/page/CrashGuard';
import {useServices} from '../hooks/app/useServices';
import {isSignInLink, SIGN_IN_PATH} from '../services/account/emailLink';
import {colors} from '../styles/tokens';
import {routes} from './routes';

const Navigation = createStaticNavigation(routes);
const theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.page},
};
const documentTitle = {enabled: false};

export function AppRoutes() {
  const {device, linkOrigin} = useServices();
  const linking = useMemo(() => {
    // Auth needs the e-mail's link exactly as it arrived, so it travels whole, as one parameter.
    const stateFor: typeof getStateFromPath = (path, options) =>
      getStateFromPath(
        isSignInLink(path)
          ? `${SIGN_IN_PATH}?link=${encodeURIComponent(linkOrigin + path)}`
          : path,
        options,
      );
    return {
      enabled: true,
      prefixes: [linkOrigin, 'highpost://'],
      config: {initialRouteName: 'Tabs' as const},
      getStateFromPath: stateFor,
    };
  }, [linkOrigin]);
  return (
    <CrashGuard>
      <Navigation
        theme={theme}
        linking={linking}
        documentTitle={documentTitle}
        onReady={device.hideSplash}
      />
    </CrashGuard>
  );
}
