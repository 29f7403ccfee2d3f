import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillRow } from '../../components';
import { space } from '../../styles/tokens';
import { ApiKeyList } from './ApiKeyList';
import { ErpSettings } from './ErpSettings';
import { WebhookList } from './WebhookList';

const PANELS = { webhooks: WebhookList, erp: ErpSettings, keys: ApiKeyList };

const IntegrationSettings = () => {
  const { t } = useTranslation();
  const [shown, setShown] = useState('webhooks');
  const Panel = PANELS[shown];
  const options = Object.keys(PANELS).map((value) => ({ value, label: t(`integrations.panel.${value}`) }));
  return (
    <>
      <PillRow options={options} value={shown} onChange={setShown} style={styles.pills} />
      <Panel />
    </>
  );
};

export default IntegrationSettings;

const styles = StyleSheet.create({
  pills: { flexShrink: 0, marginTop: space.md, marginHorizontal: space.lg },
});
