import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Header, Touchable } from '../../../components';
import { joinParts, orderName, typeDetail } from '../../../components/orders/orderText';
import PrintQueueMark from '../../../components/printing/PrintQueueMark';
import { useLanguage } from '../../../hooks/useLanguage';
import { sizes } from '../../../styles/tokens';
import { useEditor, useOrderDetails } from '../editorSession';

const TypeButton = memo(() => {
  const { t } = useLanguage();
  const editor = useEditor();
  const type = t(`common.orderType.${useOrderDetails((details) => details.type)}`);
  return (
    <Touchable
      label={t('editor.changeType', { type })}
      onPress={() => editor.openSheet('details')}
      style={styles.type}
    >
      <Badge tone="accent" icon="chevron-down" label={type} style={styles.badge} />
    </Touchable>
  );
});

export const EditorHeader = ({ children }) => {
  const { t } = useLanguage();
  const { navigation } = useEditor();
  const title = useOrderDetails((details, till) => {
    // Online, the day's number follows within a moment, and the reference would only flash by.
    const isNamed = details.id && (details.number !== null || details.usesReference || !till.online);
    const name = isNamed ? orderName(details, t) : null;
    return joinParts([name, details.table && typeDetail(details, t)]) || t('editor.newOrder');
  });
  return (
    <Header title={title} beside={<TypeButton />} onBack={() => navigation.popTo('Tabs')}>
      <PrintQueueMark />
      {children}
    </Header>
  );
};

const styles = StyleSheet.create({
  type: { minHeight: sizes.touch, justifyContent: 'center' },
  badge: { flexDirection: 'row-reverse', minHeight: 30 },
});
