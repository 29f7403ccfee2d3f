import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';

/** `gap` names a spacing token. `spread` pushes the first and last child to the edges. */
export const Row = ({ gap = 'sm', spread, wrap, style, ...props }) => (
  <View style={[styles.row, gaps[gap], spread && styles.spread, wrap && styles.wrap, style]} {...props} />
);

export const Column = ({ gap = 'lg', style, ...props }) => <View style={[gaps[gap], style]} {...props} />;

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
