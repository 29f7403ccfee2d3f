import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../styles/tokens';
import { Column, Row } from '../Row';
import { Text } from '../Text';

/** A titled box of fields that belong together. `actions` go beside the title. */
export const FieldGroup = ({ title, actions, children }) => (
  <Column role="group" aria-label={title} gap="md" style={styles.group}>
    <Row>
      <Text bold style={styles.title}>
        {title}
      </Text>
      {actions}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  group: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
});
