import { useRef } from 'react';
import { useKeyPress } from '../../../hooks/useKeyPress';

// Generous, because a busy till handles keys late. Nothing else on this screen takes typing.
const MAX_KEY_GAP_MS = 1000;
const MIN_LENGTH = 3;

/** A scanner presses keys by position, so under an Arabic layout its Latin letters arrive as Arabic ones. */
const characterOf = (key, code) => (/^[ -~]$/.test(key) ? key : code?.match(/^(?:Key|Digit)(.)$/)?.[1]);

/** Reports what a keyboard-style scanner types, with no field in focus. */
export const ScannerInput = ({ onScan }) => {
  const burst = useRef({ text: '', atMs: 0 });
  useKeyPress((key, { code, timeStamp }) => {
    const text = timeStamp - burst.current.atMs > MAX_KEY_GAP_MS ? '' : burst.current.text;
    if (key === 'Enter' || key === 'Tab') {
      burst.current.text = '';
      if (text.length < MIN_LENGTH) return false;
      onScan(text);
      return true;
    }
    const character = characterOf(key, code);
    if (!character || (character === ' ' && !text)) return false;
    burst.current = { text: text + character, atMs: timeStamp };
    return true;
  });
  return null;
};
