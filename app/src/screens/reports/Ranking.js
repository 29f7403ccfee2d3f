import { StyleSheet, View } from 'react-native';
import { Amount, Row, Text } from '../../components';
import { colors, radius, space } from '../../styles/tokens';

/** `rows` are `{key, name, count, total, size}`, and each has a bar for its `size`. */
export const Ranking = ({ rows, currency }) => {
  const largest = Math.max(1, ...rows.map(({ size }) => size));
  return rows.map(({ key, name, count, total, size }) => (
    <View key={key} style={styles.entry}>
      <Row gap="md">
        <Text size="label" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text size="caption" color="secondary">
          {count}
        </Text>
        <Amount bold size="label" align="end" value={total} currency={currency} style={styles.total} />
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(Math.max(size, 0) / largest) * 100}%` }]} />
      </View>
    </View>
  ));
};

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  name: { flex: 1 },
  total: { minWidth: 64 },
  track: { height: 4, borderRadius: radius.round, backgroundColor: colors.fill },
  bar: { height: 4, borderRadius: radius.round, backgroundColor: colors.accent },
});
