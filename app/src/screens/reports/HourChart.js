import { formatAmount } from '@cloud-pos/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Amount, Row, Text } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { colors, typeScale } from '../../styles/tokens';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const SLOT_PERCENT = 100 / HOURS.length;
const BAR_SHARE = 0.7;
const HEIGHT = 150;
// Half a label, so that the scale's first and last figure sit on their lines.
const INSET = typeScale.tiny.lineHeight / 2;

const twoDigits = (hour) => String(hour).padStart(2, '0');

/** An hour with more refunds than sales hangs below the zero line. */
export const HourChart = ({ rows, currency }) => {
  const { t } = useTranslation();
  const { isRtl } = useLanguage();
  const { isPhone } = useLayout();
  const totals = rows.map(({ total }) => total);
  const [highest, lowest] = [Math.max(1, ...totals), Math.min(0, ...totals)];
  const scale = [highest, Math.round((highest + lowest) / 2), lowest];
  const yOf = (amount) => INSET + ((highest - amount) / (highest - lowest)) * (HEIGHT - 2 * INSET);
  const xOf = (hour) => `${((isRtl ? 23 - hour : hour) + (1 - BAR_SHARE) / 2) * SLOT_PERCENT}%`;
  const description = rows
    .map(({ hour, total }) => `${twoDigits(hour)}:00 ${formatAmount(total, currency)}`)
    .join(t('common.listSeparator'));

  return (
    <Row accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.scale}>
        {scale.map((amount, index) => (
          <Amount key={index} size="tiny" color="secondary" align="end" value={amount} currency={currency} />
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          {[...new Set([...scale, 0])].map((amount) => (
            <Line key={amount} x1="0" x2="100%" y1={yOf(amount)} y2={yOf(amount)} stroke={colors.border} />
          ))}
          {rows.map(({ hour, total }) => (
            <Rect
              key={hour}
              x={xOf(hour)}
              y={yOf(Math.max(total, 0))}
              width={`${BAR_SHARE * SLOT_PERCENT}%`}
              height={Math.abs(yOf(total) - yOf(0))}
              rx={3}
              fill={total < 0 ? colors.error : colors.accent}
            />
          ))}
        </Svg>
        <View style={styles.hours}>
          {HOURS.map((hour) => (
            <View key={hour} style={styles.hour}>
              {hour % (isPhone ? 3 : 1) === 0 && (
                <Text size="tiny" color="secondary" align="center" style={styles.hourLabel}>
                  {twoDigits(hour)}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  scale: { height: HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1 },
  hours: { flexDirection: 'row' },
  hour: { flex: 1, alignItems: 'center' },
  hourLabel: { width: 24 },
});
