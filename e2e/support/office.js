import { isStringKey } from './strings.js';

/** A card in a list, by a part of its text. */
export const recordCard = (device, text) =>
  device.page.getByRole('button').filter({ hasText: text, visible: true });

export async function openManage(device, tab, section) {
  await device.tab('common.tab.Manage').click();
  await device.tab(`manage.tab.${tab}`).click();
  if (section) await device.button(`manage.section.${section}`).click();
}

/** The control of a select field, whose name is its label and then its value. */
export const selectBox = (device, label) =>
  device.page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: isStringKey(label) ? device.t(label) : label });

export async function choose(device, labelKey, option) {
  await selectBox(device, labelKey).first().click();
  await device.role('radio', option).click();
}

export async function fillIn(device, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await device.field(label).last().fill(value);
}

export async function saveForm(device) {
  await device.button('common.save').click();
  await device.button('common.save').waitFor({ state: 'hidden' });
}

/** Presses Delete in the open form, and answers the question. */
export async function askToDelete(device, label = 'common.delete') {
  await device.button(label).click();
  const question = device.page.getByRole('dialog').filter({ hasNotText: device.t('common.save') });
  await question.getByRole('button', { name: device.t(label), exact: true }).click();
}

export async function deleteRecord(device, label) {
  await askToDelete(device, label);
  await device.text('common.save').waitFor({ state: 'hidden' });
}
