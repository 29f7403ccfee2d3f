import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Header, Icon, Row, Screen, Text } from '../../components';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { useLayout } from '../../hooks/useLayout';
import { signOut } from '../../services/session/staff';
import { useSession } from '../../stores/sessionStore';
import { colors, radius, space } from '../../styles/tokens';

const BrandMark = () => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  return (
    <Row gap="md">
      <View style={styles.mark}>
        <Icon name="receipt" color="inverse" />
      </View>
      {!isPhone && (
        <Text bold size="title">
          {t('auth.productName')}
        </Text>
      )}
    </Row>
  );
};

/** The frame of every screen before the till: one card, with the language switch above it. */
export const AuthPage = ({ title, subtitle, above, aside, children }) => {
  const { t } = useTranslation();
  const { isWide, isShort, isPhone } = useLayout();
  const isOwner = useSession((session) => Boolean(session.owner));
  const header = (
    <Header beside={<BrandMark />}>
      {isOwner && <Button variant="text" label={t('auth.signOut')} onPress={signOut} />}
      <LanguageSwitch />
    </Header>
  );
  return (
    <Screen scroll header={header} style={styles.page}>
      {isWide && aside}
      <Card style={[styles.card, (isShort || isPhone) && styles.tightCard]}>
        {above}
        {title && (
          <Column gap="xs">
            <Text role="heading" bold size="heading">
              {title}
            </Text>
            {subtitle && <Text color="secondary">{subtitle}</Text>}
          </Column>
        )}
        {children}
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 56 },
  card: { flex: 1, maxWidth: 500, padding: space.xxl, gap: space.lg, borderRadius: radius.lg },
  tightCard: { padding: 20, gap: space.md },
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
});
