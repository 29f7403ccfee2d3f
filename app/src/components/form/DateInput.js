import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { DATE_MODES } from './dateModes';
import { PickerBox } from './PickerBox';

/** `mode` is date, time or datetime. */
export const DateInput = ({ mode = 'date', label, value, onChange, nullable, invalid, style }) => {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(null);
  const { toMoment, toValue, toText } = DATE_MODES[mode];
  const save = (date) => onChange(toValue(dayjs(date)));

  // Android has a dialog for the day and another for the time.
  const askAndroid = (start, [step, ...rest]) =>
    DateTimePickerAndroid.open({
      value: start,
      mode: step,
      is24Hour: true,
      onValueChange: (_, date) => (rest.length ? askAndroid(date, rest) : save(date)),
    });
  const open = () => {
    const start = (value ? toMoment(value) : dayjs()).toDate();
    if (Platform.OS === 'android') askAndroid(start, mode === 'datetime' ? ['date', 'time'] : [mode]);
    else setDraft(start);
  };
  const finish = () => {
    save(draft);
    setDraft(null);
  };

  return (
    <Row style={style}>
      <PickerBox
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        label={label}
        text={value && toText(toMoment(value))}
        placeholder={t('common.choose')}
        invalid={invalid}
        onPress={open}
        style={styles.box}
      />
      {nullable && value ? (
        <IconButton icon="close" label={t('common.clear')} onPress={() => onChange(null)} />
      ) : null}
      {draft && (
        <Sheet
          size="small"
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.done')} onPress={finish} />}
        >
          <DateTimePicker
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            mode={mode}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: { flexGrow: 1 },
});
