import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from './src/components/Overlays';
import { useLanguage } from './src/hooks/useLanguage';
import { startLanguage } from './src/locales';
import { AppRoot } from './src/navigation/AppRoot';
import { queryClient } from './src/services/queryClient';
import { restoreSession } from './src/stores/sessionStore';
import { fontFiles } from './src/styles/fontFiles';
import { paperTheme } from './src/styles/paperTheme';
import { colors } from './src/styles/tokens';

const DirectedApp = () => {
  const { direction } = useLanguage();
  return (
    <View dir={direction} style={styles.root}>
      <AppRoot />
      <Overlays />
    </View>
  );
};

const App = () => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    restoreSession()
      .then(startLanguage)
      .then(() => setRestored(true));
  }, []);

  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={paperTheme}>
        <QueryClientProvider client={queryClient}>
          <DirectedApp />
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default App;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
