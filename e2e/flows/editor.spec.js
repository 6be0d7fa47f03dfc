import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

test('a label opens its glossary entry, and the edits are there on return', async ({
  phone,
  openBike,
}) => {
  await openBike(buildGarage());
  await phone.pressButton('Edit');
  await phone.fillField('Rebound', '9');

  await phone.pressControl('link', /^Volume spacers/);
  await expect(
    phone.getControl('heading', /^Volume spacer/).first(),
  ).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getControl('textbox', 'Rebound')).toHaveValue('9');
});

test('a sheet dismissed by accident reopens with its edit', async ({
  phone,
  openBike,
}) => {
  await openBike(buildGarage());
  await phone.pressButton('Rear tire, 24 psi');
  await phone.fillField('Rear tire', '22,5');

  await phone
    .getButton('Dismiss')
    .last()
    .click({ position: { x: 100, y: 100 } });
  await phone.pressButton('Keep editing');
  await phone.pressButton('Save');

  await expect(phone.getButton('Rear tire, 22.5 psi')).toBeVisible();
});
