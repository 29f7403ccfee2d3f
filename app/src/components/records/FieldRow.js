import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';

/** Fields side by side where there is room, and stacked where there is not. */
export const FieldRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (field) => field && <View style={styles.field}>{field}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  field: { flexGrow: 1, flexBasis: 200, flexShrink: 1 },
});
