import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from 'react-native-paper';
import { StyleSheet, View } from 'react-native';
import { Column, Text } from '../../components';
import { radius } from '../../styles/tokens';
import { AuthPage } from '../auth/AuthPage';
import { BranchStep, BrandStep, MenuStep, OwnerPinStep, TaxStep } from './steps';

const STEPS = {
  brand: BrandStep,
  branch: BranchStep,
  taxRate: TaxStep,
  ownerPin: OwnerPinStep,
  item: MenuStep,
};
const NAMES = Object.keys(STEPS);

const Onboarding = ({ setup }) => {
  const { t } = useTranslation();
  const [revisited, setRevisited] = useState(null);
  const reached = NAMES.findIndex((step) => setup.missing.includes(step));
  const index = revisited ?? reached;
  const name = NAMES[index];
  const Step = STEPS[name];
  const number = index + 1;
  const moves = {
    onBack: index > 0 && (() => setRevisited(index - 1)),
    onSaved: () => setRevisited(index + 1 < reached ? index + 1 : null),
  };
  const position = t('onboarding.position', { number, total: NAMES.length });
  const progress = (
    <Column gap="sm">
      <Text bold size="caption" color="accent">
        {position}
      </Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={position} animatedValue={number / NAMES.length} style={styles.bar} />
      </View>
    </Column>
  );
  return (
    <AuthPage above={progress} title={t(`onboarding.title.${name}`)} subtitle={t(`onboarding.hint.${name}`)}>
      <Step setup={setup} moves={moves} />
    </AuthPage>
  );
};

export default Onboarding;

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.round },
});
