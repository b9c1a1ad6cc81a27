import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { LoadingScreen } from '@/components/common/LoadingScreen';
import { ToastHost } from '@/components/common/ToastHost';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useAppSelector } from '@/hooks/useStore';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppRuntime } from '@/store/appRuntime';
import { FONT_ASSETS } from '@/theme/fontAssets';

interface AppProps {
  runtime: AppRuntime;
}

function AppContent() {
  const isLoaded = useAppSelector(state => state.status.isLoaded);
  return isLoaded ? <RootNavigator /> : <LoadingScreen />;
}

export function App({ runtime }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The splash screen stays up until the first view is drawn.
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              {/* Without an entry here, the bar stays hidden after a full-screen test. */}
              <NavigationBar hidden={false} />
              <ErrorBoundary crashReporter={runtime.services.crashReporter}>
                <AppContent />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
