import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppContext, type AppContextValue } from './context/AppContext';
import { isRightToLeftLanguage } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { ThemeProvider } from './theme';

/** The whole interface. The entry point supplies the safe-area insets above it. */
export function App({ services, stores }: AppContextValue) {
  const context = useMemo(() => ({ services, stores }), [services, stores]);
  const appearance = useStore(stores.settings, state => state.value.appearance);
  const language = useStore(stores.settings, state => state.value.uiLanguage);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void stores.loaded.then(() => setIsLoaded(true));
  }, [stores]);

  // The splash screen stays up until the rider's language and theme are known.
  if (!isLoaded) {
    return null;
  }
  return (
    <AppContext value={context}>
      <I18nextProvider i18n={stores.i18n}>
        <ThemeProvider appearance={appearance} isRightToLeft={isRightToLeftLanguage(language)}>
          <GestureHandlerRootView>
            <AppNavigation />
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
