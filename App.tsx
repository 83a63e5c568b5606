import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ServicesContext} from './src/hooks/app/useServices';
import {useStartup} from './src/hooks/app/useStartup';
import {AppRoutes} from './src/navigation/AppRoutes';
import {queryClient} from './src/services/data/cache';
import type {AppServices} from './src/services/platform/appServices';
import {colors} from './src/styles/tokens';

export function App({services}: {services: AppServices}) {
  const isReady = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar barStyle="light-content" />
              {isReady && <AppRoutes />}
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.page},
});
