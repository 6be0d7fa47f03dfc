import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';

import { listUnlabeledControls } from './controlLabels';

async function checkControl(control) {
  const { container } = await render(<View aria-label="Tires">{control}</View>);
  return listUnlabeledControls(container);
}

it('reports a button with neither a label nor text', async () => {
  expect(await checkControl(<Pressable role="button" />)).toEqual([
    'button in "Tires"',
  ]);
});

it('reports a button whose only text is hidden', async () => {
  const button = (
    <Pressable role="button">
      <Text aria-hidden>Save</Text>
    </Pressable>
  );

  expect(await checkControl(button)).toHaveLength(1);
});

it('reports an input that has only a placeholder', async () => {
  expect(await checkControl(<TextInput placeholder="Width" />)).toHaveLength(1);
});

it('reports a switch whose label does not reach the native view', async () => {
  expect(await checkControl(<Switch aria-label="Tubeless" />)).toHaveLength(1);
});

it('accepts a button with a label', async () => {
  expect(await checkControl(<Pressable aria-label="Save" />)).toEqual([]);
});

it('accepts a button that is named by its text', async () => {
  const button = (
    <Pressable>
      <Text>Save</Text>
    </Pressable>
  );

  expect(await checkControl(button)).toEqual([]);
});
