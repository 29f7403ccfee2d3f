import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '../stores/sessionStore';
import { grounds } from '../styles/palette';
import { CrashBoundary } from './CrashBoundary';

/** Keeps every screen clear of the system bars and the keyboard. */
export const AppFrame = ({ children }) => {
  const dark = useSession(({ staff, lastTab }) => Boolean(staff) && lastTab === 'Kitchen');
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, grounds[dark ? 'kitchenSurface' : 'surface']]}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <SafeAreaView style={styles.frame}>
        <View style={[styles.frame, grounds.page]}>
          <CrashBoundary>{children}</CrashBoundary>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
