import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export const ConfirmSheet = ({ title, message, confirmLabel, cancelLabel, destructive, onAnswer }) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel ?? t('common.confirm')}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Sheet size="small" title={title} footer={footer} onClose={() => onAnswer(false)}>
      <Text color="textSoft">{message}</Text>
    </Sheet>
  );
};
