import { pointAt, SIDES } from '../src/rules';
import { aCheck, aLesion } from '../testing/builders';
import { auditScreen, doubleTap, expect, shoot, signIn, test } from './support';
import {
  answerQuestions,
  button,
  checkSide,
  checkStatus,
  choice,
  finishCheck,
  markCard,
  nextStep,
  noticeLump,
  placeMarks,
  question,
  signTile,
  startCheck,
  typeSize,
} from './support/check';
import { tapMap } from './support/map';

test('a lump added from the review is marked, sized, removed and put back', async ({ page, member }) => {
  await signIn(page, member, '/self-check');
  await startCheck(page);
  for (const side of SIDES) await checkSide(page, side);
  await button(page, 'Edit Right side: questions').click();
  await signTile(page, 'lump').click();
  await choice(page, '1').click();
  await nextStep(page, 'right-map');
  await placeMarks(page, 'right', [{ ...pointAt('right', 10, 'midway'), size: '½ in' }]);
  const [first, second] = [markCard(page, 1), markCard(page, 2)];
  const onward = button(page, 'Back to review');
  await expect(first).toContainText('Recorded as 13 mm');

  const size = page.getByLabel('Size of lump 1');
  await size.fill('1.5');
  await size.blur();
  await expect(first).toContainText('Add the unit');
  await expect(checkStatus(page)).toHaveText('Correct or clear the size of lump 1.');
  await expect(onward).toBeDisabled();
  await size.fill('1.5 cm');

  await button(page, 'Say how it feels').click();
  for (const feel of ['Firm', 'Not sore']) await choice(first, feel).click();
  await button(page, 'Noticed it earlier?').click();
  await page.getByLabel('Lump 1 first noticed', { exact: true }).fill('1950-01-01');
  await expect(first).toContainText('That is before you were born.');
  await expect(onward).toBeDisabled();
  await shoot(page, 'check-map');
  await auditScreen(page);
  await button(page, 'Clear: Lump 1 first noticed').click();

  await tapMap(page, 'right', pointAt('right', 4, 'midway'));
  await button(page, 'Add another lump').click();
  await choice(second, 'Pea').click();
  await doubleTap(button(page, 'Remove lump 1'));
  await expect(checkStatus(page)).toHaveText('1 of 2 marked · 1 remaining');
  await expect(choice(second, 'Pea')).toBeChecked();
  await shoot(page, 'check-removed');
  await doubleTap(button(page, 'Undo'));
  await expect(size).toHaveValue('15 mm');

  await button(page, 'Back').click();
  await choice(page, '1').click();
  await expect(question(page, 'newLumps')).toContainText('You have marked 2');
  await doubleTap(onward);
  await expect(page.getByTestId('review-right')).toContainText(
    'Lump 1Upper, toward the armpit · 15 mm · Firm, not soreLump 2',
  );
  await shoot(page, 'check-review');
  await auditScreen(page);
});

test('she is first asked about each lump and sign that was there, and no size is copied', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-03-20T10:00:00Z');
  const member = await api.createMember();
  const lesions = [
    aLesion('right', { ...pointAt('right', 5, 'near_edge'), firstNoticed: '2027-01-05' }),
    aLesion('right', { ...pointAt('right', 10, 'midway'), sizeMm: 12 }),
    aLesion('left', { ...pointAt('left', 1, 'midway'), sizeMm: 8 }),
  ];
  const found = { right: { lesionsReported: 2, discharge: true }, left: { lesionsReported: 1 }, lesions };
  await api.push(member, { checks: [aCheck('2027-02-20', found)] });
  await signIn(page, member, '/self-check');
  await startCheck(page);
  await nextStep(page, 'right-questions');

  const earlier = question(page, 'earlier');
  await expect(earlier).toContainText('First noticed 5 Jan 2027');
  await expect(earlier).toContainText('12 mm on 20 Feb 2027');
  await expect(checkStatus(page)).toContainText('Unanswered: what is still there');
  await answerQuestions(page, { discharge: true }, 'gone');
  await choice(earlier.getByRole('radiogroup', { name: 'Lump 2' }), 'Larger or different').click();
  await shoot(page, 'check-earlier');
  await auditScreen(page);

  await nextStep(page, 'right-map');
  await typeSize(markCard(page, 2), '14');
  await shoot(page, 'check-carried');
  await nextStep(page, 'left-video');
  await checkSide(page, 'left');
  await expect(page.getByTestId('review-right')).toContainText('Lump 1Gone');
  const id = await finishCheck(page);

  await expect
    .poll(async () => (await api.pull(member)).checks.find((check) => check.id === id))
    .toMatchObject({
      findings: [{ discharge: true, signOutcomes: { fluid: 'same' }, lesionsReported: 1 }, { lesionsReported: 1 }],
      goneLesionIds: [lesions[0].id],
      lesions: [
        { continues: lesions[1].id, outcome: 'changed', sizeMm: 14, firstNoticed: '2027-02-20' },
        { continues: lesions[2].id, outcome: 'same', sizeMm: null },
      ],
    });
});

test('a lump recorded elsewhere while her check is open is not counted twice', async ({ page, member }) => {
  await signIn(page, member);
  await startCheck(page);
  for (const side of SIDES)
    await checkSide(page, side, { right: { marks: [{ ...pointAt('right', 10, 'midway'), size: '9' }] } });
  await button(page, 'Close').click();
  await button(page, 'Keep for later').click();
  await noticeLump(page, 'right');

  await button(page, /^Resume check/).click();
  await button(page, 'Answer what is missing').click();
  await choice(page, 'No change').click();
  await button(page, 'The same lump').click();
  await button(page, 'Back to review').click();
  await expect(page.getByTestId('review-right').getByText(/^Lump \d$/)).toHaveText(['Lump 1']);
  await expect(page.getByTestId('review-right')).toContainText('No change · 9 mm');
});
