export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Ignores the covered screens of the stack, which stay mounted. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

export async function selectOption(page, label, optionName) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

export async function selectMenuItem(page, menuName, itemName) {
  await getButton(page, menuName).click();
  await page.getByRole('menuitem', { name: itemName, exact: true }).click();
}
