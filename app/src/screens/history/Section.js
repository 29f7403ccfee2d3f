import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../components';
import { space } from '../../styles/tokens';

export const Section = ({ title, end, children }) => (
  <Card style={styles.section}>
    <Row spread wrap>
      <Text role="heading" bold size="large">
        {title}
      </Text>
      {end}
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  section: { gap: space.md },
});
