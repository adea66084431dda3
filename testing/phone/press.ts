import { screen, userEvent } from '@testing-library/react-native';

export const press = async (name: string | RegExp, role = 'button'): Promise<void> =>
  userEvent.press(await screen.findByRole(role, { name }));
