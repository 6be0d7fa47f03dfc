import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGarage } from '../../../test/records';
import {
  fillField,
  findField,
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

async function openSheet(label, overrides) {
  const app = await renderBikeDetail(buildGarage(overrides));
  await pressButton(new RegExp(`^${label},`));
  return app;
}

it('says which way to turn a dial', async () => {
  await openSheet('Fork compression');

  await pressButton('Increase Fork compression');

  expect(
    screen.getByText('1 click softer, counter-clockwise'),
  ).toBeOnTheScreen();
});

it('records only the adjusted value in history', async () => {
  const { account } = await openSheet('Rear tire');

  await pressButton('Decrease Rear tire');
  await pressButton('Save');

  await waitForRecords(account, 'historyEntry', [
    { changes: [{ field: 'rearTirePsi', oldValue: 24, newValue: 23.5 }] },
  ]);
});

it('warns that a new pressure clears the sag', async () => {
  await openSheet('Fork air');

  await fillField('Fork air', '90');

  expect(
    screen.getByText('was 86 · clears sag, so measure again'),
  ).toBeOnTheScreen();
});

it('moves the gauge to 17.8 % for a sag of "28,5"', async () => {
  await openSheet('Fork sag');

  await fillField('Fork sag', '28,5');

  expect(
    screen.getByRole('img', { name: /^Sag 17.8 %, in range/ }),
  ).toBeOnTheScreen();
});

it('stores a sag of 20 % on 160 mm as 32 mm', async () => {
  const { account } = await openSheet('Fork sag');

  await pressControl('radio', 'Percent');
  await fillField('Fork sag', '20');
  await pressButton('Save');

  await waitForRecords(account, 'setup', [{ forkSagMm: 32 }]);
});

it('rejects a sag beyond the travel', async () => {
  await openSheet('Fork sag');

  await fillField('Fork sag', '170');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 160 mm');
});

it('clears a value', async () => {
  const { account } = await openSheet('Shock compression');

  await pressButton('Clear');
  await pressButton('Save');

  await waitForRecords(account, 'setup', [{ shockLsc: null }]);
});

it('offers a keypad with a minus sign for a count from the middle', async () => {
  await openSheet('Fork compression', {
    setup: { forkCompressionOrigin: 'middle' },
  });

  expect(await findField('Fork compression')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
});
