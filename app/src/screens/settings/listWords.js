/** A RecordList's words, from one of the settings' lists. */
export const listWords = (t, list) => ({
  add: t(`settings.${list}.add`),
  empty: t(`settings.${list}.empty`),
  emptyHint: t(`settings.${list}.emptyHint`),
});
