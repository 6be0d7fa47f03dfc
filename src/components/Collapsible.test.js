import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { Collapsible } from './Collapsible';

function CollapsibleButton({ isCollapsed }) {
  return (
    <Collapsible isCollapsed={isCollapsed}>
      <Button label="Save" />
    </Collapsible>
  );
}

const getButton = () =>
  screen.getByLabelText('Save', { includeHiddenElements: true });

it('hides a collapsed button from screen readers', async () => {
  await render(<CollapsibleButton isCollapsed />);

  expect(getButton()).not.toBeVisible();
});

it('keeps keyboard focus off a collapsed button', async () => {
  await render(<CollapsibleButton isCollapsed />);

  expect(getButton().props).toMatchObject({ accessible: false, tabIndex: -1 });
});

it('lets the keyboard focus the button after expanding', async () => {
  await render(<CollapsibleButton isCollapsed />);

  await screen.rerender(<CollapsibleButton isCollapsed={false} />);

  expect(getButton()).toHaveProp('accessible', true);
  expect(getButton()).not.toHaveProp('tabIndex', -1);
});
