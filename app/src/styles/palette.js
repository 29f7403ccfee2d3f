import { StyleSheet } from 'react-native';
import { colors } from './tokens';

const styleForEachColor = (property) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [name, { [property]: value }])),
  );

// Registered styles become CSS classes on the web, which is much cheaper than inline ones.
export const inks = styleForEachColor('color');
export const grounds = styleForEachColor('backgroundColor');
