import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDaysTo, localDateOf } from '@/rules';

import { aHistory, withCheck } from '../../../testing/builders';
import { withNoticed } from '../../../testing/care';
import { launchApp, phone, pickDate, press, standIn } from '../../../testing/phone';

const today = localDateOf(new Date());

async function launchWith({ checks, sightings }, path = '/') {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { checks, sightings });
  await launchApp({ member, path });
  return () => api.pull(member);
}

test('she books with the system picker, and a failed save loses nothing', async () => {
  const stored = await launchWith(withNoticed(aHistory(), today, 'right', ['lump']));
  const nextDate = addDaysTo(today, 10);
  await press('I have contacted a clinician');
  await press(/^Appointment/);
  act(() => pickDate(new Date(`${nextDate}T12:00:00`)));
  await userEvent.paste(screen.getByLabelText(/In your own words/), 'Dr Osei');

  phone.diskFull = true;
  await press('Save');
  expect(await screen.findByText(/could not save/)).toBeOnTheScreen();
  phone.diskFull = false;
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Lump 1, right side. Appointment on/ })).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await stored()).clinicianContacts).toMatchObject([{ step: 'contacted', nextDate, note: 'Dr Osei' }]),
  );
});

test('withdrawing a check that said to watch a scale repeats that advice', async () => {
  const history = withCheck(withCheck(aHistory(), addDaysTo(today, -30)), today, { left: { tenderness: 2 } });
  await launchWith(history, `/report/${history.checks[1].id}`);
  await press('Withdraw this check');
  expect(await screen.findByText(/Contact a clinician if it does not settle/)).toBeOnTheScreen();
});
