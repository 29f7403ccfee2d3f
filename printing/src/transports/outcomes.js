// A transport is `{print({printer, bytes, beforeSending})}`, and resolves with one of these. It awaits
// `beforeSending` just before the first byte that could reach paper, and rejects only if that does.

/** The printer said that it worked through the whole job. */
export const CONFIRMED = { outcome: 'confirmed' };
/** Every byte left, to a printer that never says when it is done. */
export const SENT = { outcome: 'sent' };
/** Nothing was printed, so trying again is safe. */
export const notSent = (cause) => ({ outcome: 'notSent', cause });
/** All, some or none of it may be on paper. Only a person can tell. */
export const uncertain = (cause) => ({ outcome: 'uncertain', cause });

export const isPrinted = ({ outcome }) => outcome === 'confirmed' || outcome === 'sent';
