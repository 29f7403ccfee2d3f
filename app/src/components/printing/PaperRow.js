import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTime } from '../../services/dates';
import { LtrText } from '../Amount';
import { Row } from '../Row';
import { Text } from '../Text';

const SHOWN_ROWS = 20;

/** One piece of paper that has not printed: whose it is, what is on it, and since when. */
export const PaperRow = ({ kind, label, table, lines = [], at, children }) => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  return (
    <Row gap="md">
      <View style={styles.words}>
        <Row>
          {label ? <LtrText bold>{label}</LtrText> : null}
          <Text bold numberOfLines={1} style={styles.kind}>
            {[t(`printing.kinds.${kind}`), table?.label].filter(Boolean).join(' · ')}
          </Text>
        </Row>
        {lines.length > 0 && (
          <Text size="caption" color="textSoft" numberOfLines={2}>
            {lines.map((line) => `${line.qty} ${nameOf(line)}`).join(' · ')}
          </Text>
        )}
      </View>
      <Text size="caption" color="secondary">
        {formatTime(at)}
      </Text>
      {children}
    </Row>
  );
};

export const PaperRows = ({ papers, renderRow }) => {
  const { t } = useTranslation();
  return (
    <>
      {papers.slice(0, SHOWN_ROWS).map(renderRow)}
      {papers.length > SHOWN_ROWS && (
        <Text color="secondary">{t('printing.more', { number: papers.length - SHOWN_ROWS })}</Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
  kind: { flexShrink: 1 },
});
