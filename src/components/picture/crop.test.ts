import fc from 'fast-check';
import { centredSquare, cutPicture, moveSquare, zoomSquare } from './crop';
import { initialsOf } from './initials';

const length = fc.integer({ min: 1, max: 4096 });
const amount = fc.double({ min: -3, max: 3, noNaN: true });

test('however she moves and zooms, the cut is whole pixels inside the photo', () =>
  fc.assert(
    fc.asyncProperty(length, length, fc.array(fc.tuple(amount, amount, amount)), async (width, height, moves) => {
      const cut = jest.fn().mockResolvedValue('');
      const photo = { width, height, preview: '', cut };
      let square = centredSquare(photo);
      for (const [zoom, right, down] of moves)
        square = moveSquare(photo, zoomSquare(photo, square, 2 ** zoom), right, down);
      await cutPicture(photo, square);

      const [{ x, y, side }, pixels] = cut.mock.calls[0];
      expect(
        [x, y, side - 1, width - x - side, height - y - side].every((gap) => Number.isInteger(gap) && gap >= 0),
      ).toBe(true);
      expect(pixels).toBe(Math.min(side, 512));
    }),
    { seed: 1 },
  ));

test.each([
  ['ana_check', 'AC'],
  ['AnaCheck', 'AC'],
  ['ANA', 'A'],
  ['member_0623788', 'M'],
  ['a_b_c', 'AB'],
  ['123', '1'],
])('the initials of %s are %s', (username, initials) => expect(initialsOf(username)).toBe(initials));
