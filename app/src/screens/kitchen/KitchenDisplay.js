import { kitchenCards, withHeldCards } from '@cloud-pos/core/orders/kitchenCards';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen } from '../../components';
import { useClock } from '../../hooks/useClock';
import { columnsFor, useLayout } from '../../hooks/useLayout';
import { loadKitchenSettings, useKitchen } from '../../stores/kitchenStore';
import { useTill } from '../../stores/tillStore';
import { space } from '../../styles/tokens';
import { CookingContext, KitchenHeader } from './KitchenHeader';
import { TicketGrid } from './TicketGrid';
import { TO_MAKE_WIDTH, ToMake } from './ToMake';
import { useNewTicketSound } from './useNewTicketSound';
import { useScreenAwake } from './useScreenAwake';

const MIN_CARD_WIDTH = 232;
const MINUTE_MS = 60_000;

/** The cards by the server's clock. Time alone redraws them only when one of them expires. */
function useKitchenCards() {
  const orders = useTill((till) => till.orders);
  const cardsAt = useMemo(() => {
    let last;
    return (nowMs) => {
      const minute = Math.floor(nowMs / MINUTE_MS);
      if (last?.minute === minute) return last.cards;
      const cards = kitchenCards(Object.values(orders), nowMs);
      const count = cards.cooking.length + cards.waiting.length;
      last = { minute, count, cards: last?.count === count ? last.cards : cards };
      return last.cards;
    };
  }, [orders]);
  return useClock(cardsAt);
}

const Tickets = () => {
  const { t } = useTranslation();
  const { width, isWide } = useLayout();
  const stations = useKitchen((kitchen) => kitchen.stations);
  const { cooking, waiting } = useKitchenCards();
  const cards = useMemo(
    () =>
      stations.length
        ? cooking.filter(({ ticket }) => stations.includes(ticket.station))
        : [...cooking, ...waiting],
    [cooking, waiting, stations],
  );
  const leaving = useKitchen((kitchen) => kitchen.leaving);
  const shownCards = useMemo(() => withHeldCards(cards, leaving), [cards, leaving]);
  // The counts follow a frame later, so that a bump does not wait for them.
  const countedCards = useDeferredValue(cards);
  const countedCooking = useDeferredValue(cooking);
  const unblockSound = useNewTicketSound(cooking, stations);
  const columns = columnsFor(width - 2 * space.md - (isWide ? TO_MAKE_WIDTH + space.md : 0), MIN_CARD_WIDTH);

  const header = (
    <CookingContext value={countedCooking}>
      <KitchenHeader unblockSound={unblockSound} />
    </CookingContext>
  );
  return (
    <Screen dark header={header}>
      {shownCards.length === 0 ? (
        <EmptyState
          dark
          icon="flame-outline"
          title={t('kitchen.empty.title')}
          message={t('kitchen.empty.message')}
        />
      ) : (
        <View style={isWide ? styles.beside : styles.above}>
          <View style={styles.grid}>
            <TicketGrid cards={shownCards} columns={columns} />
          </View>
          <ToMake cards={countedCards} inRow={!isWide} />
        </View>
      )}
    </Screen>
  );
};

const KitchenDisplay = () => {
  const loaded = useKitchen((kitchen) => kitchen.loaded);
  useScreenAwake();
  useEffect(() => {
    if (!loaded) loadKitchenSettings();
  }, [loaded]);
  return loaded ? <Tickets /> : <Screen dark />;
};

export default KitchenDisplay;

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  above: { flex: 1, flexDirection: 'column-reverse' },
  grid: { flex: 1 },
});
