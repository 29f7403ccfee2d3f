import { stillToMake } from '@cloud-pos/core/orders/kitchenCards';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { colors, radius, space } from '../../styles/tokens';

export const TO_MAKE_WIDTH = 188;

const Count = memo(function Count({ qty, name }) {
  return (
    <View style={styles.count}>
      <Text bold size="title" color="kitchenText">
        {qty}
      </Text>
      <Text color="kitchenText" style={styles.name}>
        {name}
      </Text>
    </View>
  );
});

/** A running count of each dish on the cards that is not ready yet. */
export const ToMake = memo(function ToMake({ cards, inRow }) {
  const { t, nameOf } = useLanguage();
  return (
    <ScrollView
      role="region"
      aria-label={t('kitchen.toMake')}
      tabIndex={0}
      horizontal={inRow}
      style={[styles.panel, inRow ? styles.row : styles.column]}
      contentContainerStyle={inRow ? styles.rowContent : styles.columnContent}
    >
      <Text color="kitchenMuted">{t('kitchen.toMake')}</Text>
      {stillToMake(cards).map((dish) => (
        <Count key={dish.itemId} qty={dish.qty} name={nameOf(dish)} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, borderRadius: radius.md, backgroundColor: colors.kitchenSurface },
  column: { width: TO_MAKE_WIDTH, marginVertical: space.md, marginEnd: space.md },
  row: { marginTop: space.md, marginHorizontal: space.md },
  columnContent: { gap: space.sm, padding: 14 },
  rowContent: { alignItems: 'center', gap: space.xl, minHeight: 48, paddingHorizontal: 14 },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flexShrink: 1 },
});
