import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, Loaded, Notice, Row, Text } from '../../components';
import { space } from '../../styles/tokens';
import { ClosingSheet, MoveSheet, OpeningSheet } from './CashForms';
import { DrawerFigures } from './DrawerFigures';
import { sessionTimes } from './SessionSheet';
import { useTillSession } from '../../hooks/useTillSession';

const MOVE_ICONS = { payIn: 'add', payOut: 'remove' };

const OpenSession = ({ session, isCurrent, onAct }) => {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row wrap>
        <View style={styles.titles}>
          <Text bold size="large">
            {session.terminalName}
          </Text>
          <Text size="caption" color="secondary">
            {sessionTimes(session, t)}
          </Text>
        </View>
        {Object.entries(MOVE_ICONS).map(([kind, icon]) => (
          <Button
            key={kind}
            variant="outline"
            icon={icon}
            label={t(`cash.move.${kind}`)}
            onPress={() => onAct(kind)}
          />
        ))}
        <Button label={t('cash.close')} disabled={!isCurrent} onPress={() => onAct('close')} />
      </Row>
      {!isCurrent && <Notice tone="warning" icon="cloud-offline-outline" message={t('cash.offline')} />}
      <DrawerFigures session={session} />
    </ScrollView>
  );
};

export const TillDrawer = ({ currency, onClosed }) => {
  const { t } = useTranslation();
  const query = useTillSession();
  const [action, setAction] = useState(null);
  const session = query.data?.session;
  const sheet = { session, onClose: () => setAction(null) };
  const open = { label: t('cash.open'), icon: 'lock-open-outline', onPress: () => setAction('open') };

  return (
    <>
      <Loaded query={query}>
        {({ isCurrent }) =>
          session ? (
            <OpenSession session={session} isCurrent={isCurrent} onAct={setAction} />
          ) : (
            <EmptyState
              icon="cash-outline"
              title={t('cash.noSession')}
              message={t('cash.noSessionHint')}
              action={open}
            />
          )
        }
      </Loaded>
      {action === 'open' && <OpeningSheet currency={currency} {...sheet} />}
      {session && action in MOVE_ICONS && <MoveSheet kind={action} {...sheet} />}
      {session && action === 'close' && <ClosingSheet onClosed={onClosed} {...sheet} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.md },
  titles: { flexGrow: 1, alignItems: 'flex-start' },
});
