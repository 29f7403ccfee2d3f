import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { boxStyles } from '../InputBox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Looks like an input, and opens a picker. */
export const PickerBox = ({ label, text, placeholder, icon, invalid, disabled, style, onPress }) => (
  <Touchable
    label={`${label}: ${text || placeholder}`}
    disabled={disabled}
    onPress={onPress}
    style={[boxStyles.box, invalid && boxStyles.invalid, disabled && boxStyles.readOnly, style]}
  >
    <Text color={text ? 'text' : 'secondary'} numberOfLines={1} style={styles.text}>
      {text || placeholder}
    </Text>
    <Icon name={icon} size={18} color="secondary" />
  </Touchable>
);

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
});
