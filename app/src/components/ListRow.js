import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a menu or picker. Children go at its end. */
export const ListRow = ({ label, detail, icon, selected, destructive, disabled, children, ...props }) => {
  const ink =
    (disabled && 'disabled') || (destructive && 'errorStrong') || (selected && 'accentPressed') || 'text';
  return (
    <Touchable
      // A row that says more than its label is named by all of its text.
      label={detail || children ? undefined : label}
      selected={selected}
      disabled={disabled}
      style={[styles.row, selected && styles.selected]}
      pressedStyle={styles.pressed}
      {...props}
    >
      {icon && <Icon name={icon} size={22} color={ink} />}
      <View style={styles.words}>
        <Text bold={selected} color={ink}>
          {label}
        </Text>
        {detail ? (
          <Text size="caption" color="textSoft">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {props.role === 'checkbox' ? (
        <Icon
          name={selected ? 'checkbox' : 'square-outline'}
          size={22}
          color={selected ? ink : 'secondary'}
        />
      ) : (
        selected && <Icon name="checkmark" color={ink} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.fill },
});
