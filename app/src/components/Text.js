import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { inks } from '../styles/palette';
import { fonts, typeScale } from '../styles/tokens';
import { PlainText } from './PlainText';

/** `size` names a step of the type scale, `color` a token, and `align` is start, center or end. */
export const Text = memo(({ size = 'body', color = 'text', bold, align = 'start', style, ...props }) => (
  <PlainText
    maxFontSizeMultiplier={1.4}
    {...props}
    style={[bold ? styles.bold : styles.regular, styles[size], styles[align], inks[color], style]}
  />
));

const styles = StyleSheet.create({
  ...typeScale,
  regular: { fontFamily: fonts.regular, includeFontPadding: false },
  bold: { fontFamily: fonts.bold, includeFontPadding: false },
  // React Native mirrors these two in a right-to-left layout.
  start: { textAlign: 'left' },
  end: { textAlign: 'right' },
  center: { textAlign: 'center' },
});
