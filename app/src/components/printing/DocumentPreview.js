import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { previewPicture } from '../../services/printing';
import { colors, radius, shadows, space } from '../../styles/tokens';
import { ErrorState, LoadingState } from '../States';

// Lets the screen around it paint first: the change due matters more than the picture.
const AFTER_PAINT_MS = 50;

/** A receipt, bill or refund slip as it would print. It is as tall as the paper, so put it in a ScrollView. */
const DocumentPreview = ({ kind = 'receipt', order, refund, reprint, style }) => {
  const { t, i18n } = useTranslation();
  const [{ picture, error }, setResult] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const show = (result) => isCurrent && setResult(result);
    const draw = () =>
      previewPicture(kind, { order, refund, reprint }).then(
        (drawn) => show({ picture: drawn }),
        (failure) => show({ error: failure }),
      );
    const timer = setTimeout(draw, AFTER_PAINT_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [kind, order, refund, reprint, i18n.language, tries]);

  return (
    <View style={[styles.paper, style]}>
      {picture && (
        <Image
          accessibilityLabel={t(`printing.preview.${kind}`)}
          source={{ uri: picture.uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={[styles.dots, { aspectRatio: picture.width / picture.height }]}
        />
      )}
      {error && <ErrorState error={error} onRetry={() => setTries(tries + 1)} />}
      {!picture && !error && <LoadingState />}
    </View>
  );
};

export default DocumentPreview;

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    minHeight: 240,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    boxShadow: shadows.card,
  },
  dots: { width: '100%' },
});
