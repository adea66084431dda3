import { screen, userEvent, waitFor } from '@testing-library/react-native';

export const press = async (name: string | RegExp, role = 'button'): Promise<void> =>
  userEvent.press(await screen.findByRole(role, { name }));

/** It counts, since Jest takes seconds to print an element into each failed try. */
export const untilGone = (text: string | RegExp): Promise<void> =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
