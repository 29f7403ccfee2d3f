import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { Text } from '../Text';

/** A label above a control, and its hint or error below. `error.message` is an error code. */
export const Field = ({ label, hint, error, isEmpty, style, children }) => {
  const { t } = useTranslation();
  const code = isEmpty && /invalid/i.test(error?.message) ? 'required' : error?.message;
  const note = error ? t([`errors.${code}`, 'errors.invalid']) : hint;
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text bold size="caption" color="textSoft">
          {label}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text role={error ? 'alert' : undefined} size="caption" color={error ? 'errorStrong' : 'secondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
