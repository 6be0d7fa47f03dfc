import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { Layer } from './Layer';

function LayerWithButton({ isHidden }) {
  return (
    <Layer isHidden={isHidden}>
      <Button label="Save" />
    </Layer>
  );
}

const getButton = () =>
  screen.getByLabelText('Save', { includeHiddenElements: true });

it('hides a hidden layer’s button from screen readers', async () => {
  await render(<LayerWithButton isHidden />);

  expect(getButton()).not.toBeVisible();
});

it('keeps keyboard focus off a hidden layer’s button', async () => {
  await render(<LayerWithButton isHidden />);

  expect(getButton().props).toMatchObject({ accessible: false, tabIndex: -1 });
});

it('lets the keyboard focus the button once the layer shows', async () => {
  await render(<LayerWithButton isHidden />);

  await screen.rerender(<LayerWithButton isHidden={false} />);

  expect(getButton()).toHaveProp('accessible', true);
  expect(getButton()).not.toHaveProp('tabIndex', -1);
});
