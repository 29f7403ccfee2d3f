import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../styles/tokens';
import { CrashBoundary } from './CrashBoundary';

/** Keeps every screen clear of the system bars and the keyboard. */
export const AppFrame = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.frame}>
    <StatusBar style="dark" />
    <SafeAreaView style={styles.frame}>
      <CrashBoundary>{children}</CrashBoundary>
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
});
