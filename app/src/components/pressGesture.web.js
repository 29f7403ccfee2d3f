const SLOP_PX = 10;
const LONG_PRESS_MS = 450;
const SCROLL_SETTLES_MS = 150;

let lastScroll = null;
document.addEventListener('scroll', (event) => (lastScroll = event), { capture: true, passive: true });

/** A touch that stops a moving list is not a tap. */
const hasScrolled = (control, sinceMs) =>
  lastScroll?.timeStamp > sinceMs - SCROLL_SETTLES_MS && lastScroll.target.contains(control);

const isNear = (start, { clientX, clientY }) =>
  Math.hypot(clientX - start.clientX, clientY - start.clientY) <= SLOP_PX;

/**
 * One button's event handlers. `latest()` gives its `{onPress, onLongPress}`.
 * A touch answers as the finger lifts, as it does on a tablet: before its click a browser would act out a whole
 * mouse press, which takes a third of a tap's time. A touch in any doubt is left to that click.
 */
export function createPressGesture(latest, setPressed) {
  let start = null;
  let longPressTimer;
  let wasLongPress = false;

  function release() {
    clearTimeout(longPressTimer);
    setPressed(false);
    start = null;
  }

  function pressLong() {
    wasLongPress = true;
    latest().onLongPress();
  }

  const releaseUnlessTouch = ({ pointerType }) => pointerType !== 'touch' && release();

  const handlers = {
    onPointerDown({ nativeEvent: event }) {
      if (event.button !== 0) return;
      release();
      start = event;
      wasLongPress = false;
      setPressed(true);
      if (latest().onLongPress) longPressTimer = setTimeout(pressLong, LONG_PRESS_MS);
    },
    onPointerMove: (event) => start && !isNear(start, event) && clearTimeout(longPressTimer),
    onPointerUp: releaseUnlessTouch,
    onPointerLeave: releaseUnlessTouch,
    onPointerCancel: release,

    onTouchEnd({ nativeEvent: event, currentTarget: control }) {
      const isTap =
        start?.isPrimary &&
        event.cancelable &&
        event.touches.length === 0 &&
        isNear(start, event.changedTouches[0]) &&
        !hasScrolled(control, start.timeStamp);
      release();
      if (!isTap) return;
      event.preventDefault();
      if (wasLongPress) return;
      // The click would have taken the focus out of a field.
      document.activeElement?.blur();
      latest().onPress();
    },

    onClick(event) {
      event.stopPropagation();
      // A click that counts no presses comes from the keyboard or a screen reader.
      if (!wasLongPress || event.detail === 0) latest().onPress();
    },

    onContextMenu: (event) => start && latest().onLongPress && event.preventDefault(),
  };
  return { handlers, release };
}
