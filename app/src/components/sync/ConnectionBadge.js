import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTill } from '../../stores/tillStore';
import { grounds } from '../../styles/palette';
import { radius, space } from '../../styles/tokens';
import { Text } from '../Text';

const DOTS = { online: 'success', offline: 'warning', connecting: 'disabled' };

const ConnectionBadge = ({ dark }) => {
  const { t } = useTranslation();
  const connection = useTill((till) => (till.released ? 'offline' : till.connection));
  return (
    <View style={styles.badge}>
      <View style={[styles.dot, grounds[DOTS[connection]]]} />
      <Text size="caption" color={dark ? 'kitchenSoft' : 'textSoft'} numberOfLines={1}>
        {t(`sync.states.${connection}`)}
      </Text>
    </View>
  );
};

export default ConnectionBadge;

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
