import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, phone, press, standIn } from '../../../testing/phone';
import { aLumpSinceJuly } from '../../../testing/stories';

const MARK = 'Lump 1: Right side, 10 o’clock, upper outer quadrant, midway out';

async function openSummary() {
  const api = await standIn();
  await api.setSwitches({ now: '2027-08-10T09:00:00Z' });
  const { profile, ...records } = aLumpSinceJuly();
  const member = await api.createMember({ profile });
  await api.push(member, records);
  await launchApp({ member, path: `/report/${records.checks.at(-1).id}` });
  await press('Summary for a clinician');
  await screen.findByTestId('summary-preview');
}

test('the summary is shared as a PDF only when she asks, and its file goes when she leaves', async () => {
  await openSummary();
  expect(phone.files.size).toBe(0);

  phone.diskFull = true;
  await press('Share PDF');
  await screen.findByText('The PDF could not be made. Try again, or copy the text instead.');

  phone.diskFull = false;
  await press('Share PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0]).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/cache\/.*self-check-summary-[\d-]{10}\.pdf$/),
    mimeType: 'application/pdf',
    content: expect.stringContaining(MARK),
  });
  expect(screen.queryByText(/could not be made/)).toBeNull();

  await press('Back');
  await waitFor(() => expect(phone.files.size).toBe(0));
});

test('it prints and copies, and closing the print sheet is no error', async () => {
  await openSummary();
  phone.cancelsPrinting = true;
  await press('Print');
  await press('Copy text');
  await screen.findByText('Summary copied');
  expect(phone.clipboard).toContain(`- ${MARK}\n  First noticed 8 Jul 2027.`);
  expect(screen.queryByText(/could not be made/)).toBeNull();

  phone.cancelsPrinting = false;
  await press('Print');
  await waitFor(() => expect(phone.printed).toEqual([expect.stringContaining(MARK)]));
  expect(phone.files.size).toBe(0);
});
