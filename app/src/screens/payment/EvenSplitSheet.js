import { evenShare } from '@cloud-pos/core/tender';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Card, Row, Sheet, Text } from '../../components';
import { space } from '../../styles/tokens';

const GUEST_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13];

export const EvenSplitSheet = ({ order, onChoose, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('payment.splitEvenly')} subtitle={t('payment.howManyGuests')} onClose={onClose}>
      <Row wrap>
        {GUEST_COUNTS.map((count) => (
          <Card key={count} onPress={() => onChoose(count)} style={styles.choice}>
            <Text bold size="heading">
              {count}
            </Text>
            <Amount
              size="caption"
              color="secondary"
              value={evenShare(order.due, count)}
              currency={order.currency}
            />
          </Card>
        ))}
      </Row>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  choice: { flexGrow: 1, flexBasis: '22%', alignItems: 'center', padding: space.md },
});
