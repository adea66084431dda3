import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let now = 0;
let pressed: string[];

function tap(name: string, afterMs: number, pageX = 100) {
  now += afterMs;
  fireEvent(screen.getByLabelText(name), 'responderGrant', touch(pageX));
  fireEvent(screen.getByLabelText(name), 'responderRelease', touch(pageX));
}

const touch = (pageX: number) => ({
  persist: () => undefined,
  preventDefault: () => undefined,
  currentTarget: { measure: () => undefined },
  nativeEvent: { pageX, pageY: 500, timestamp: now },
});

beforeEach(() => {
  now += 60_000;
  pressed = [];
  const control = (name: string) => ({ label: name, onPress: () => pressed.push(name) });
  render(
    <>
      <Touchable {...control('Delete')} />
      <Touchable {...control('Confirm')} />
      <Touchable {...control('Arrow')} repeatable />
    </>,
  );
});

test.each([120, 250, 390])('a second tap %d ms later presses nothing that has taken the spot', (gap) => {
  for (const second of ['Delete', 'Confirm', 'Arrow']) {
    tap('Delete', 1000);
    tap(second, gap, 112);
  }
  expect(pressed).toEqual(['Delete', 'Delete', 'Delete']);
});

test('a quick tap on the next control counts, as does a later one on the same spot', () => {
  tap('Delete', 0);
  tap('Confirm', 60, 144);
  tap('Confirm', 250, 144);
  tap('Delete', 200, 144);
  expect(pressed).toEqual(['Delete', 'Confirm', 'Delete']);
});

test('an arrow takes every quick tap, but not on behalf of what replaces it', () => {
  tap('Arrow', 0);
  tap('Arrow', 120);
  tap('Confirm', 120);
  expect(pressed).toEqual(['Arrow', 'Arrow']);
});
