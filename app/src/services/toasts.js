import { Refusal } from '@cloud-pos/core/refusal';
import i18next from 'i18next';
import { useOverlays } from '../stores/overlayStore';
import { haptics } from './haptics';

const DURATION_MS = { plain: 3000, needsReading: 7000 };
let hideTimer;

export function hideToast() {
  clearTimeout(hideTimer);
  useOverlays.setState({ toast: null });
}

/** `tone` is success, error, warning or info. `action` is `{label, onPress}`. */
export function showToast(message, { tone = 'success', action, durationMs } = {}) {
  const usualMs = action || tone === 'error' ? DURATION_MS.needsReading : DURATION_MS.plain;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, durationMs ?? usualMs);
  useOverlays.setState({ toast: { message, tone, action } });
}

export function errorText(error) {
  if (!(error instanceof Refusal)) return i18next.t('errors.unexpected');
  const { retryAfterMs = 0, ...details } = error.details ?? {};
  const replace = { ...details, minutes: Math.ceil(retryAfterMs / 60_000) };
  return i18next.t(`errors.${error.code}`, { replace, defaultValue: error.message });
}

export function showError(error, options) {
  if (error?.code === 'cancelled') return;
  if (!(error instanceof Refusal)) console.error(error);
  haptics.failure();
  showToast(errorText(error), { tone: 'error', ...options });
}
