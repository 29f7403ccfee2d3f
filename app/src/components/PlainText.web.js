import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import TextAncestorContext from 'react-native-web/dist/exports/Text/TextAncestorContext';
import { useLocaleContext } from 'react-native-web/dist/modules/useLocale';

const clamps = {};
const clampOf = (lineCount) =>
  (clamps[lineCount] ??= StyleSheet.create({ clamp: { WebkitLineClamp: lineCount } }).clamp);

/**
 * Draws what react-native-web's Text would, for a bare string or number. That one sets up touch handling,
 * measuring and two contexts for every label, which is much of the time that a grid takes to draw.
 */
export const PlainText = (props) => {
  const isNested = useContext(TextAncestorContext);
  const { direction } = useLocaleContext();
  const {
    children,
    style,
    numberOfLines,
    'aria-hidden': isHidden,
    allowFontScaling: _scales,
    maxFontSizeMultiplier: _largest,
    ...others
  } = props;
  if (isNested || typeof children === 'object' || Object.keys(others).length > 0) return <Text {...props} />;

  const lines =
    numberOfLines > 1 ? [styles.lines, clampOf(numberOfLines)] : numberOfLines === 1 && styles.line;
  const [className, inline] = StyleSheet([styles.text$raw, lines, style], { writingDirection: direction });
  return (
    <div dir="auto" aria-hidden={isHidden} className={className} style={inline}>
      {children}
    </div>
  );
};

const styles = StyleSheet.create({
  // The suffix makes it a rule that every other style overrides. It is not positioned, which would give each
  // label a layer to paint and hit-test, so a backdrop behind text needs a negative zIndex.
  text$raw: {
    display: 'inline',
    boxSizing: 'border-box',
    borderWidth: 0,
    borderStyle: 'solid',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  line: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
  lines: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
});
