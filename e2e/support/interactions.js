// Screens that are not on top stay in the DOM, and sheets come last, so each locator takes the last visible match.
import { expect } from '@playwright/test';

const getTopmost = (locator) => locator.filter({ visible: true }).last();

export const getText = (page, text) => getTopmost(page.getByText(text, { exact: true }));

export const getControl = (page, role, name) => getTopmost(page.getByRole(role, { name, exact: true }));

export const pressButton = (page, name) => getControl(page, 'button', name).click();

export const openTab = (page, name) => getControl(page, 'tab', new RegExp(`^${name}(,|$)`)).click();

export const fillField = (page, label, text) =>
  getTopmost(page.getByLabel(label, { exact: true })).fill(text);

/** Sets a `DateField` to `YYYY-MM-DD`, or a `TimeField` to `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}, `));
  await fillField(page, 'Picker value', value);
  await pressButton(page, 'Done');
  await expect(page.getByLabel('Picker value')).toHaveCount(0);
}

export async function selectOption(page, label, optionLabel) {
  await getTopmost(page.getByTestId(`${label} select`)).click();
  await getTopmost(page.getByTestId(optionLabel)).click();
}

/** Cuts or restores the connection. NetInfo reads `navigator.onLine` when `navigator.connection` changes. */
export async function setOnline(page, isOnline) {
  await page.context().setOffline(!isOnline);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}
