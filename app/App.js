import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from './src/components/Overlays';
import { EmptyState } from './src/components/States';
import { useLanguage } from './src/hooks/useLanguage';
import { resumeLanguage, startLanguage } from './src/locales';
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

/** Starting afresh would write over the stored pairing, and strand its queue. */
const Unreadable = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('sync.unreadable')}
      message={t('sync.unreadableAdvice')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

const App = () => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [stage, setStage] = useState('starting');
  useEffect(() => {
    if (stage !== 'starting') return;
    startLanguage()
      .then(restoreSession)
      .then(resumeLanguage)
      .then(
        () => setStage('ready'),
        () => setStage('unreadable'),
      );
  }, [stage]);

  if (stage === 'starting' || !(fontsLoaded || fontError)) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={paperTheme}>
        <QueryClientProvider client={queryClient}>
          {stage === 'ready' ? <DirectedApp /> : <Unreadable onRetry={() => setStage('starting')} />}
        </QueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default App;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
