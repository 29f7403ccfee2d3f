import i18next from 'i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { ask } from '../stores/overlayStore';

/** Takes `{title, message, confirmLabel, cancelLabel, destructive}`, and resolves to true or false. */
export const confirm = async (question) =>
  Boolean(await ask((answer) => <ConfirmSheet {...question} onAnswer={answer} />));

/** Calls `close`, after asking if that would drop something typed. */
export async function closeOrKeepTyping(hasTyped, close) {
  const question = {
    title: i18next.t('records.discard.title'),
    message: i18next.t('records.discard.message'),
    confirmLabel: i18next.t('records.discard.confirm'),
    destructive: true,
  };
  if (!hasTyped || (await confirm(question))) close();
}
