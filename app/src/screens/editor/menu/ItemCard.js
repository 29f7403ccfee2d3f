import { planHas } from '@cloud-pos/core/access';
import { formatAmount, sum } from '@cloud-pos/core/money';
import { wantedQty } from '@cloud-pos/core/orders/model';
import { Image } from 'expo-image';
import { createContext, memo, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, Text } from '../../../components';
import { useLanguage } from '../../../hooks/useLanguage';
import { assetUrl } from '../../../services/api';
import { useSession } from '../../../stores/sessionStore';
import { grounds } from '../../../styles/palette';
import { radius, space, tones } from '../../../styles/tokens';
import { pickItem } from '../editorActions';
import { useEditedOrder, useEditor } from '../editorSession';

const CardContext = createContext(null);

const thousandths = (stockQty) => Math.round(stockQty * 1000);

/** Stock is counted in kilos or pieces, and a waiter needs portions. */
function stockNote(t, item, isSoldOut, onHand) {
  if (isSoldOut) return t('editor.soldOut.badge');
  const perPortion = thousandths(item.stockQtyPerUnit ?? 1);
  if (onHand === undefined || perPortion === 0 || !planHas(useSession.getState().account.plan, 'inventory'))
    return null;
  const left = Math.floor(thousandths(onHand) / perPortion);
  return left > 0 ? t('editor.stockLeft', { left }) : t('editor.noStock');
}

const Picture = memo(({ imageUrl, icon, tone, compact, isSoldOut }) => {
  const { ground, ink } = tones[isSoldOut ? 'neutral' : tone];
  return (
    <View style={[styles.tile, compact && styles.compactTile, grounds[ground], imageUrl && styles.photoTile]}>
      {imageUrl ? (
        <Image
          alt=""
          source={assetUrl(imageUrl)}
          recyclingKey={imageUrl}
          style={[styles.photo, isSoldOut && styles.faded]}
        />
      ) : (
        <Icon name={icon} size={compact ? 20 : 24} color={isSoldOut ? 'disabled' : ink} />
      )}
    </View>
  );
});

/** Watches its own count and stock, so that a tap redraws one card alone. */
const Face = () => {
  const { t } = useLanguage();
  const { item, name, icon, tone = 'neutral', compact } = useContext(CardContext);
  const { qty, isSoldOut, onHand, currency } = useEditedOrder((order, till) => ({
    qty: order ? sum(order.lines, (line) => (line.itemId === item.id ? wantedQty(line) : 0)) : 0,
    isSoldOut: Boolean(till.soldOut[item.id]),
    onHand: till.lowStock[item.stockItemId],
    currency: till.menu?.branch.currency,
  }));
  const note = stockNote(t, item, isSoldOut, onHand);
  return (
    <>
      <Picture imageUrl={item.imageUrl} icon={icon} tone={tone} compact={compact} isSoldOut={isSoldOut} />
      <Text bold size="label" color={isSoldOut ? 'secondary' : 'text'} numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text color={isSoldOut ? 'secondary' : 'textSoft'} style={styles.price}>
        {formatAmount(item.price, currency)}
      </Text>
      {(qty > 0 || note) && (
        <View style={styles.badges}>
          {qty > 0 && <Badge tone="alert" label={qty} />}
          {note && <Badge tone={isSoldOut ? 'neutral' : 'warning'} label={note} />}
        </View>
      )}
    </>
  );
};

const Frame = memo(({ shown, compact }) => (
  <Card
    testID="item-card"
    onPress={() => pickItem(shown.current.editor, shown.current.item)}
    onLongPress={() => shown.current.editor.openSheet('item', { itemId: shown.current.item.id })}
    style={[styles.card, compact && styles.compact]}
  >
    <Face />
  </Card>
));

/** The pressable frame is the dearest part to redraw, so it stays as it is when the card gets another item. */
export const ItemCard = memo((props) => {
  const editor = useEditor();
  const shown = useRef(null);
  useLayoutEffect(() => {
    shown.current = { editor, item: props.item };
  });
  return (
    <CardContext value={props}>
      <Frame shown={shown} compact={props.compact} />
    </CardContext>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 122, padding: space.md, paddingBottom: 10 },
  compact: { minHeight: 102, paddingTop: space.sm, paddingBottom: space.sm },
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
  badges: {
    position: 'absolute',
    top: 6,
    end: 6,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 2,
  },
});
