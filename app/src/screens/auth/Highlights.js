import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text } from '../../components';
import { grounds } from '../../styles/palette';
import { radius, tones } from '../../styles/tokens';

const POINTS = [
  { name: 'orders', icon: 'receipt-outline', tone: tones.info },
  { name: 'kitchen', icon: 'flame-outline', tone: tones.warning },
  { name: 'offline', icon: 'cloud-offline-outline', tone: tones.success },
];

export const Highlights = () => {
  const { t } = useTranslation();
  return (
    <Column gap="xl" style={styles.column}>
      <Text bold size="display">
        {t('auth.headline')}
      </Text>
      {POINTS.map(({ name, icon, tone }) => (
        <Row key={name} gap="lg">
          <View style={[styles.tile, grounds[tone.ground]]}>
            <Icon name={icon} size={24} color={tone.ink} />
          </View>
          <Text color="textSoft" style={styles.words}>
            {t(`auth.highlight.${name}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  column: { width: 360 },
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  words: { flex: 1 },
});
