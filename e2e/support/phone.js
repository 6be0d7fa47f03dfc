/** Drives the preview as a rider would. A string name matches exactly, and only what is visible. */
export function createPhone(page) {
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: true });

  // Playwright counts clipped and transparent text as visible.
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');

  const phone = {
    page,
    getControl,
    getButton: name => getControl('button', name),
    getText: text =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(exposedElements),
    pressControl: (role, name) => getControl(role, name).click(),
    pressButton: name => getControl('button', name).click(),
    pressText: text => phone.getText(text).click(),
    fillField: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .fill(text),
    waitForToastToHide: () =>
      page.getByRole('status').waitFor({ state: 'hidden' }),

    async signIn(login) {
      await page.goto('/');
      await phone.pressButton('Sign in with Apple');
      await phone.fillField('Login', login);
      await phone.pressButton('Use this login');
    },

    /** Sets a control of the preview, such as `isOffline` or `areNotificationsDenied`. */
    setPreviewState: (name, value) =>
      page.evaluate(
        ([key, json]) => {
          localStorage.setItem(key, json);
          dispatchEvent(new Event('storage'));
        },
        [`preview:${name}`, JSON.stringify(value)],
      ),
    getPreviewState: name =>
      page.evaluate(
        key => JSON.parse(localStorage.getItem(key)),
        `preview:${name}`,
      ),
    setOffline: isOffline => phone.setPreviewState('isOffline', isOffline),
    restartApp: () => page.reload(),
  };
  return phone;
}
