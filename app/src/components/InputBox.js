import { useState } from 'react';
import { I18nManager, Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radius, sizes, space, typeScale } from '../styles/tokens';

/** A bordered text input. `before` and `after` sit inside the border. `ltr` keeps digits and addresses in order. */
export const InputBox = ({ label, before, after, invalid, ltr, style, onBlur, ...props }) => {
  const [focused, setFocused] = useState(false);
  // Unlike Text, a native TextInput does not mirror its alignment.
  const alignsRight = I18nManager.isRTL && Platform.OS !== 'web';
  return (
    <View
      style={[
        boxStyles.box,
        focused && boxStyles.focused,
        invalid && boxStyles.invalid,
        props.readOnly && boxStyles.readOnly,
        style,
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        disableFullscreenUI
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          alignsRight && styles.alignedRight,
          ltr && styles.ltr,
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {after}
    </View>
  );
};

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentBorder}` },
  invalid: { borderColor: colors.errorStrong },
  readOnly: { backgroundColor: colors.page },
  endButton: { marginEnd: -space.md, marginVertical: -1 },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    textAlign: 'left',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  alignedRight: { textAlign: 'right' },
  ltr: { writingDirection: 'ltr' },
  multiline: { minHeight: 80, paddingVertical: space.sm, verticalAlign: 'top' },
});
