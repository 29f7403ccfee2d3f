import Ionicons from '@expo/vector-icons/Ionicons';
import { I18nManager, StyleSheet } from 'react-native';
import { inks } from '../styles/palette';
import { PlainText } from './PlainText';

const POINTS_ALONG_THE_LINE = /^(arrow|chevron|caret)-(back|forward|undo|redo)|^log-(in|out)|^return-|^send/;
const boxes = {};
const boxOf = (size) =>
  (boxes[size] ??= StyleSheet.create({
    box: { fontSize: size, lineHeight: size, width: size, height: size },
  }).box);

/** An Ionicons glyph, drawn as bare text because the font is loaded before the first screen. */
export const Icon = ({ name, size = 20, color = 'text', style }) => (
  <PlainText
    aria-hidden
    allowFontScaling={false}
    style={[
      styles.glyph,
      boxOf(size),
      inks[color],
      I18nManager.isRTL && POINTS_ALONG_THE_LINE.test(name) && styles.mirrored,
      style,
    ]}
  >
    {String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap['ellipse-outline'])}
  </PlainText>
);

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), textAlign: 'center', userSelect: 'none', flexShrink: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
