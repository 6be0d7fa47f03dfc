import {
  act,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { DialogProvider, useConfirm } from './DialogProvider';

it('asks a second question after the first is answered', async () => {
  const { result } = await renderHook(useConfirm, { wrapper: DialogProvider });
  const confirm = result.current;
  await act(() => {
    confirm({ title: 'Stop tuning?', confirmLabel: 'Stop' }).then(() =>
      confirm({ title: 'Above the maximum', confirmLabel: 'Use it' }),
    );
  });

  await userEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(await screen.findByText('Above the maximum')).toBeOnTheScreen();
});
