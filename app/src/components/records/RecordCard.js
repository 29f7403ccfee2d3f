import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { assetUrl } from '../../services/api';
import { colors, radius, sizes, space } from '../../styles/tokens';
import { LtrText } from '../Amount';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const Thumbnail = ({ imageUrl, icon, style }) => (
  <View style={[styles.thumbnail, style]}>
    {imageUrl ? (
      <Image accessibilityLabel="" source={assetUrl(imageUrl)} recyclingKey={imageUrl} style={styles.image} />
    ) : (
      <Icon name={icon} size={22} color="accent" />
    )}
  </View>
);

/** `end` is a figure inside the card's button. `actions` are controls of their own, below it. */
export const RecordCard = ({
  title,
  detail,
  isDetailLtr,
  icon,
  imageUrl,
  badges = [],
  end,
  actions,
  onPress,
}) => {
  const Detail = isDetailLtr ? LtrText : Text;
  const shownBadges = badges.filter(Boolean);
  const summary = (
    <Row gap="md" style={styles.summary}>
      <Thumbnail imageUrl={imageUrl} icon={icon} />
      <View style={styles.words}>
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Detail size="caption" color="textSoft" numberOfLines={3}>
            {detail}
          </Detail>
        ) : null}
        {shownBadges.length > 0 && (
          <Row wrap gap="xs" style={styles.badges}>
            {shownBadges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </View>
      {end}
    </Row>
  );

  if (!actions) {
    return (
      <Card onPress={onPress} style={styles.card}>
        {summary}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      <Row wrap>{actions}</Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: space.md, padding: space.md },
  summary: { flexGrow: 1 },
  words: { flex: 1, alignItems: 'flex-start' },
  badges: { marginTop: space.xs },
  thumbnail: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.accentTint,
  },
  image: { width: '100%', height: '100%' },
});
