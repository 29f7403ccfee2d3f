import { useContext, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { addLayer, LayerContext, ScreenFocusContext, useOverlays } from '../stores/overlayStore';
import { colors, radius, shadows, space } from '../styles/tokens';
import { IconButton } from './IconButton';
import { InPromptContext, Overlays } from './Overlays';
import { Text } from './Text';

const WIDTHS = { small: 420, medium: 560, large: 800 };

const OpenSheet = ({
  title,
  subtitle,
  onClose,
  footer,
  size = 'medium',
  scroll = true,
  fill,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const insets = useSafeAreaInsets();
  const id = useId();
  const isPrompt = useContext(InPromptContext);
  const isCovered = useOverlays(({ layers }) => layers.slice(0, -1).some((layer) => layer.id === id));
  useEffect(() => addLayer({ id, isPrompt }), [id, isPrompt]);

  const margins = {
    paddingTop: insets.top + space.md,
    paddingBottom: isPhone ? 0 : insets.bottom + space.md,
  };
  const shape = isPhone ? [styles.docked, { paddingBottom: insets.bottom }] : { maxWidth: WIDTHS[size] };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <LayerContext value={id}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View style={[styles.stage, isPhone ? styles.phoneStage : styles.tabletStage, margins]}>
            <View style={[styles.sheet, shape, fill && styles.filling]}>
              <View style={styles.top}>
                <View style={styles.titles}>
                  <Text role="heading" bold size="title" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text size="caption" color="secondary">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
              </View>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.content, style]}
                >
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.content, styles.unscrolled, style]}>{children}</View>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.outside} />
          </View>
        </KeyboardAvoidingView>
        <Overlays />
      </LayerContext>
    </Modal>
  );
};

/** A dialog on tablets and a bottom sheet on phones. Its children exist only while it is visible. */
export const Sheet = ({ visible = true, ...props }) => {
  const focused = useContext(ScreenFocusContext);
  return visible && focused ? <OpenSheet {...props} /> : null;
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  tabletStage: { justifyContent: 'center', paddingHorizontal: space.lg },
  phoneStage: { justifyContent: 'flex-end' },
  outside: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, cursor: 'auto' },
  sheet: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  docked: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  filling: { height: 680 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingStart: 20,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1 },
  content: { paddingHorizontal: 20, paddingVertical: space.lg, gap: space.lg },
  unscrolled: { flexGrow: 1, flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
