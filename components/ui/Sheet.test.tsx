import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { renderFixture } from '@/tests/support/renderFixture';

import { ConfirmSheet } from './ConfirmSheet';

async function renderSheet(isPending: boolean): Promise<jest.Mock> {
  const onClose = jest.fn();
  await renderFixture({
    render: () => (
      <ConfirmSheet
        isOpen
        title="Leave Main Stage?"
        body="Sharing stops."
        confirmLabel="Leave crew"
        isPending={isPending}
        onConfirm={jest.fn()}
        onClose={onClose}
      />
    ),
  });
  return onClose;
}

test.each(['Close', 'Cancel'])('%s closes the sheet', async (name) => {
  const onClose = await renderSheet(false);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['Close', 'Cancel'])('%s is disabled while the action is pending', async (name) => {
  await renderSheet(true);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

if (Platform.OS === 'android') {
  test.each([
    { isPending: false, closeCount: 1 },
    { isPending: true, closeCount: 0 },
  ])('Android back closes $closeCount sheet when isPending is $isPending', async (expected) => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    const onClose = await renderSheet(expected.isPending);

    const isHandled = addListener.mock.calls.some(([, handleBack]) => handleBack());

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(expected.closeCount);
  });
}
