import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext, useServices } from './components/hooks/useServices';
import { ICON_FONT, ToastProvider, TouchBlockerProvider } from './components/ui';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { createStore } from './store/createStore';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { closeSession, restoreSession } from './store/session/sessionThunks';
import { startSync } from './store/sync/syncThunks';
import { FONT_ASSETS } from './theme/fontAssets';

function AppContent() {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const status = useAppSelector((state) => state.session.status);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  const isReady = status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(restoreSession());
    return () => void dispatch(closeSession());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) appLifecycle.hideSplashScreen();
  }, [appLifecycle, isReady]);

  // In an effect, so that the cached events start loading after Home has rendered.
  useEffect(() => {
    if (isReady && status === 'signed_in') void dispatch(startSync());
  }, [dispatch, isReady, status]);

  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <ToastProvider>
        <TouchBlockerProvider>
          <RootNavigator />
        </TouchBlockerProvider>
      </ToastProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <AppContent />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
