import { StyleSheet } from 'react-native';
// The short name leads back to this file.
import View from 'react-native-web/dist/exports/View/index';
import { useLocaleContext } from 'react-native-web/dist/modules/useLocale';

/** `[className, inlineStyle]` for an element that lays out as a View does. */
export function useBoxStyle(style) {
  const { direction } = useLocaleContext();
  return StyleSheet([styles.box$raw, style], { writingDirection: direction });
}

/**
 * What the app's own files get for View in a browser, through metro.config.js. Most views only lay out their
 * children, and react-native-web's View sets up touch handling and measuring for each.
 */
export default function PlainView(props) {
  const { children, style, testID, ...others } = props;
  const [className, inline] = useBoxStyle(style);
  if (Object.keys(others).length > 0) return <View {...props} />;
  return (
    <div className={className} style={inline} data-testid={testID}>
      {children}
    </div>
  );
}

const styles = StyleSheet.create({
  // The suffix makes it a rule that every other style overrides.
  box$raw: {
    display: 'flex',
    position: 'relative',
    zIndex: 0,
    boxSizing: 'border-box',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    minWidth: 0,
    minHeight: 0,
    margin: 0,
    padding: 0,
    border: '0 solid transparent',
    backgroundColor: 'transparent',
  },
});
