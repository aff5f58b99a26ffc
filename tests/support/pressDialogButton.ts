import { fireEvent, screen, within } from 'expo-router/testing-library';

import type { FakePhone } from '@/dev/fakes/createFakePhone';

import { advanceTime } from './renderFixture';

/** As `pressButton`, within the open sheet, whose button can have the name of one behind it. */
export async function pressDialogButton(phone: FakePhone, name: string | RegExp): Promise<void> {
  const dialog = screen.UNSAFE_getByProps({ role: 'dialog' });
  fireEvent.press(within(dialog).getByRole('button', { name }));
  await advanceTime(phone);
}
