import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTill } from '../../stores/tillStore';
import { grounds } from '../../styles/palette';
import { sizes, space, tones } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { WaitingSheet } from './WaitingSheet';

// Fewer than this leave within a moment, and a banner would only flicker.
const BACKLOG = 10;

const LOOKS = {
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  uploading: { tone: 'accent', icon: 'cloud-upload-outline' },
  released: { tone: 'error', icon: 'alert-circle-outline' },
  unknown: { tone: 'error', icon: 'alert-circle-outline' },
};

function situationOf({ released, connection, problem, waitingCount }) {
  if (released) return 'released';
  if (connection === 'offline') return problem === 'unauthorized' ? 'unknown' : 'offline';
  return waitingCount >= BACKLOG ? 'uploading' : null;
}

const Strip = ({ situation, onPress }) => {
  const { t } = useTranslation();
  const count = useTill((till) => till.waitingCount);
  const { tone, icon } = LOOKS[situation];
  const { ground, ink } = tones[tone];
  const label = t('sync.banner', {
    state: t(`sync.states.${situation}`),
    waiting: t('sync.count', { count }),
  });
  return (
    <Touchable label={label} aria-live="polite" onPress={onPress} style={[styles.strip, grounds[ground]]}>
      <Icon name={icon} color={ink} />
      <Text bold size="label" color={ink} style={styles.words}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color={ink} />
    </Touchable>
  );
};

const SyncBanner = () => {
  const situation = useTill(situationOf);
  const [listing, setListing] = useState(false);
  return (
    <>
      {situation && <Strip situation={situation} onPress={() => setListing(true)} />}
      {listing && <WaitingSheet situation={situation} onClose={() => setListing(false)} />}
    </>
  );
};

export default SyncBanner;

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
});
