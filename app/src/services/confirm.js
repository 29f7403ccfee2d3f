import { ConfirmSheet } from '../components/ConfirmSheet';
import { ask } from '../stores/overlayStore';

/** Takes `{title, message, confirmLabel, cancelLabel, destructive}`, and resolves to true or false. */
export const confirm = async (question) =>
  Boolean(await ask((answer) => <ConfirmSheet {...question} onAnswer={answer} />));
