import { preprocess as preprocessAsWritten } from 'react-native-web/dist/exports/StyleSheet/preprocess';

// Android and iOS swap left and right in a right-to-left layout, and libraries count on it.
// metro.config.js routes react-native-web's styles through here so that browsers do the same.
const LOGICAL_PROPERTIES = {
  left: 'start',
  right: 'end',
  marginLeft: 'marginStart',
  marginRight: 'marginEnd',
  paddingLeft: 'paddingStart',
  paddingRight: 'paddingEnd',
};
const LOGICAL_ALIGNMENTS = { left: 'start', right: 'end' };

export function preprocess(style, options) {
  const logical = {};
  for (const property in style) logical[LOGICAL_PROPERTIES[property] ?? property] = style[property];
  if (logical.textAlign in LOGICAL_ALIGNMENTS) logical.textAlign = LOGICAL_ALIGNMENTS[logical.textAlign];
  return preprocessAsWritten(logical, options);
}
