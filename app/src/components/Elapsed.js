import { useClock } from '../hooks/useClock';
import { useLanguage } from '../hooks/useLanguage';
import { Text } from './Text';

const twoDigits = (number) => String(number).padStart(2, '0');

function inWords(t, minutes) {
  if (minutes === 0) return t('common.now');
  if (minutes < 60) return t('common.minutesShort', { minutes });
  if (minutes < 24 * 60)
    return t('common.hoursShort', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  return t('common.days', { count: Math.floor(minutes / (24 * 60)) });
}

/** The time since `since`, as "12 min", or as "12:05" with `clock`. Only this text redraws. */
export const Elapsed = ({ since, clock, ...props }) => {
  const { t } = useLanguage();
  const steps = useClock((nowMs) => Math.max(0, Math.floor((nowMs - since) / (clock ? 1000 : 60_000))));
  return (
    <Text {...props}>
      {clock ? `${twoDigits(Math.floor(steps / 60))}:${twoDigits(steps % 60)}` : inWords(t, steps)}
    </Text>
  );
};
