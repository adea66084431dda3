import { aDraft, aHistory, noonOf } from '../../../testing/builders';
import { carryDraftTo, completeDraft } from '..';

test('a lump in a draft that is finished weeks later keeps the day on which she marked it', () => {
  const draft = carryDraftTo(aDraft('2027-03-08', { right: { newLump: true } }), '2027-03-30');
  const check = completeDraft(draft, aHistory(), noonOf('2027-03-30'), '2027-03-30');
  expect(check).toMatchObject({ localDate: '2027-03-30', lesions: [{ firstNoticed: '2027-03-08' }] });
});
