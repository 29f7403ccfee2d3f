import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Fills its route. The app's frame already keeps it clear of the system bars and the keyboard. */
export const Screen = ({ header, scroll, dark, style, children }) => (
  <View style={[styles.screen, dark && styles.darkScreen]}>
    {header}
    {scroll ? (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.scrolled, style]}>
        {children}
      </ScrollView>
    ) : (
      <View style={[styles.body, style]}>{children}</View>
    )}
  </View>
);

/** `beside` follows the title, and children go at the end of the bar. */
export const Header = ({ title, subtitle, beside, onBack, dark, children }) => {
  const { t } = useTranslation();
  const ink = dark ? 'kitchenText' : 'text';
  return (
    <View style={[styles.header, dark && styles.darkHeader]}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={ink}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" bold size="title" color={ink} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            size="caption"
            color={dark ? 'kitchenMuted' : 'secondary'}
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
        {beside}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  darkScreen: { backgroundColor: colors.kitchenPage },
  body: { flex: 1 },
  scrolled: { flexGrow: 1, padding: space.lg, gap: space.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.bar,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  darkHeader: { backgroundColor: colors.kitchenSurface, borderColor: colors.kitchenRaised },
  back: { marginStart: -10, marginEnd: -6 },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexShrink: 1 },
  subtitle: { flexShrink: 100 },
});
