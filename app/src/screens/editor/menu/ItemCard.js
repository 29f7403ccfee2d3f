import { formatAmount, sum } from '@cloud-pos/core/money';
import { wantedQty } from '@cloud-pos/core/orders/model';
import { Image } from 'expo-image';
import i18next from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, Text } from '../../../components';
import { assetUrl } from '../../../services/api';
import { grounds } from '../../../styles/palette';
import { colors, radius, space, tones } from '../../../styles/tokens';
import { pickItem } from '../editorActions';
import { useEditedOrder, useEditor } from '../editorSession';

function stockNote({ isSoldOut, onHand }) {
  if (isSoldOut) return i18next.t('editor.soldOut.badge');
  if (onHand === undefined) return null;
  return Number(onHand) > 0
    ? i18next.t('editor.stockLeft', { left: Number(onHand) })
    : i18next.t('editor.noStock');
}

/** Each card watches its own count and stock, so that a tap redraws this card alone. */
export const ItemCard = memo(({ item, name, icon, tone = 'neutral', compact }) => {
  const editor = useEditor();
  const state = useEditedOrder((order, till) => ({
    qty: order ? sum(order.lines, (line) => (line.itemId === item.id ? wantedQty(line) : 0)) : 0,
    isSoldOut: Boolean(till.soldOut[item.id]),
    onHand: till.lowStock[item.stockItemId],
    currency: till.menu?.branch.currency,
  }));
  const { qty, isSoldOut, currency } = state;
  const { ground, ink } = tones[isSoldOut ? 'neutral' : tone];
  const tile = [styles.tile, compact && styles.compactTile, grounds[ground]];
  const price = formatAmount(item.price, currency);
  const note = stockNote(state);

  return (
    <Card
      testID="item-card"
      onPress={() => pickItem(editor, item)}
      onLongPress={() => editor.openSheet('item', { itemId: item.id })}
      style={[styles.card, compact && styles.compact, isSoldOut && styles.soldOut]}
    >
      {item.imageUrl ? (
        <View style={[tile, styles.photoTile, isSoldOut && styles.faded]}>
          <Image alt="" source={assetUrl(item.imageUrl)} recyclingKey={item.id} style={styles.photo} />
        </View>
      ) : (
        <View style={tile}>
          <Icon name={icon} size={compact ? 20 : 24} color={isSoldOut ? 'disabled' : ink} />
        </View>
      )}
      <Text bold size="label" color={isSoldOut ? 'secondary' : 'text'} numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text color={isSoldOut ? 'secondary' : 'textSoft'} style={styles.price}>
        {price}
      </Text>
      {(qty > 0 || note) && (
        <View style={styles.badges}>
          {qty > 0 && <Badge tone="alert" label={qty} />}
          {note && <Badge tone={isSoldOut ? 'neutral' : 'warning'} label={note} />}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 122, padding: space.md, paddingBottom: 10 },
  compact: { minHeight: 102, paddingTop: space.sm, paddingBottom: space.sm },
  soldOut: { backgroundColor: colors.page },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: 10,
  },
  compactTile: { width: 36, height: 36 },
  photoTile: { width: '50%', overflow: 'hidden', borderRadius: radius.sm },
  photo: { width: '100%', height: '100%' },
  faded: { opacity: 0.4 },
  name: { marginTop: 'auto', lineHeight: 21 },
  price: { lineHeight: 22 },
  badges: { position: 'absolute', top: 6, end: 6, alignItems: 'flex-end', gap: 2 },
});
