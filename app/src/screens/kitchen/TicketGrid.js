import { FlashList } from '@shopify/flash-list';
import { createContext, memo, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { TicketCard } from './TicketCard';

// A recalled ticket returns to the front, and must not be scrolled out of view.
const NOT_ANCHORED = { disabled: true };

const CardsContext = createContext(null);

const Slot = ({ cardKey }) => {
  const card = useContext(CardsContext).get(cardKey);
  return card ? <TicketCard card={card} /> : null;
};

const keyOf = (cardKey) => cardKey;
const renderSlot = ({ item }) => <Slot cardKey={item} />;

const Slots = memo(function Slots({ keyLines, columns }) {
  return (
    <FlashList
      key={columns}
      data={keyLines.split('\n')}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={renderSlot}
      drawDistance={60}
      maintainVisibleContentPosition={NOT_ANCHORED}
      contentContainerStyle={styles.cards}
    />
  );
});

/** The list knows only the cards' keys, so a bump that moves no card does not lay it out again. */
export const TicketGrid = ({ cards, columns }) => {
  const byKey = useMemo(() => new Map(cards.map((card) => [card.key, card])), [cards]);
  return (
    <CardsContext value={byKey}>
      <Slots keyLines={[...byKey.keys()].join('\n')} columns={columns} />
    </CardsContext>
  );
};

const styles = StyleSheet.create({ cards: { padding: space.md / 2 } });
