import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Pill } from '../../../components';
import { useLanguage } from '../../../hooks/useLanguage';
import { colors, sizes, space } from '../../../styles/tokens';
import { useEditor, useOrderDetails } from '../editorSession';

export const CartBar = () => {
  const { t } = useTranslation();
  const { nameOf } = useLanguage();
  const editor = useEditor();
  const { customer, promotion } = useOrderDetails((details) => ({
    customer: details.customer && (details.customer.name || details.customer.phone),
    promotion: details.promotion && nameOf(details.promotion),
  }));
  return (
    <View style={styles.bar}>
      <Pill
        icon="person-outline"
        label={customer || t('editor.customer.title')}
        tone={customer ? 'accent' : 'neutral'}
        onPress={() => editor.openSheet(customer ? 'loyalty' : 'customer')}
        style={[styles.pill, customer && styles.named]}
      />
      <Pill
        icon="pricetag-outline"
        label={promotion || t('editor.promotion.title')}
        tone={promotion ? 'accent' : 'neutral'}
        onPress={() => editor.openSheet('promotion')}
        style={[styles.pill, promotion && styles.named]}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('editor.more.title')}
        onPress={() => editor.openSheet('more')}
        style={styles.more}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.bar,
    paddingStart: space.lg,
    paddingEnd: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pill: { paddingHorizontal: space.md },
  named: { flexShrink: 1 },
  more: { marginStart: 'auto' },
});
