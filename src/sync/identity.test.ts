import { randomUUID } from 'node:crypto';
import { Api } from '../../testing/api';
import { plainPhoto } from '../../testing/photos';
import { startStandIn, type RunningServer } from '../../testing/server';
import { openTestDatabase } from '../../testing/sqlite';
import { createClient, type ApiClient } from '../api/client';
import { editPicture, syncPicture } from './avatar';
import { saveDayLog } from '@/replica/dayLogEdits';
import { pullProfile, pushUsername } from './profile';
import { openReplica } from '@/replica/replica';
import { synchronize, unsentWork } from './synchronize';

jest.mock('@/platform/formFile', () => jest.requireActual('@/platform/formFile.web'));

let server: RunningServer;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.stop());

async function newPhone() {
  const { token } = await new Api(server.url).createMember();
  const now = () => new Date().toISOString();
  const replica = await openReplica(openTestDatabase(), { now, today: () => now().slice(0, 10), newId: randomUUID });
  const api = createClient({ address: server.url, token });
  await synchronize(replica, api);
  await syncPicture(replica, api);
  return { replica, api };
}

/** A client on which the server's answer to this path arrives only when released. */
function holding(api: ApiClient, heldPath: string) {
  let release!: () => void;
  let onAnswer!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const answered = new Promise<void>((resolve) => (onAnswer = resolve));
  const client: ApiClient = async <Answer>(...call: Parameters<ApiClient>) => {
    const answer = await api<Answer>(...call);
    if (call[0] === heldPath) await Promise.all([onAnswer(), released]);
    return answer;
  };
  return { client, answered, release };
}

const picture = async (colour: 'red' | 'blue') => (await plainPhoto(colour)).toString('base64');

test('a profile that was on its way does not undo a rename or a new picture', async () => {
  const { replica, api } = await newPhone();
  const slow = holding(api, '/profile');
  const pulling = pullProfile(replica, slow.client);
  await slow.answered;
  await pushUsername(replica, api, 'just_renamed');
  await replica.apply(editPicture(await picture('red')));
  await syncPicture(replica, api);
  slow.release();
  await pulling;
  await syncPicture(replica, api);

  const { member, picture: held } = replica.snapshot().documents;
  expect(member?.username).toBe('just_renamed');
  expect(held?.jpeg).toBe(await picture('red'));
});

test('an upload that hangs holds back no record, and a picture chosen meanwhile goes next', async () => {
  const { replica, api } = await newPhone();
  const slow = holding(api, '/avatar');
  await replica.apply(editPicture(await picture('red')));
  await synchronize(replica, slow.client);
  await slow.answered;

  await replica.apply(saveDayLog({ date: '2024-03-01', flow: 'light', symptoms: [], note: '' }, null));
  await replica.apply(editPicture(await picture('blue')));
  await synchronize(replica, slow.client);
  expect(unsentWork(replica.snapshot())).toEqual({ picture: 1 });

  slow.release();
  await syncPicture(replica, api);
  expect(unsentWork(replica.snapshot())).toEqual({});
  const { picture: held } = replica.snapshot().documents;
  expect(held?.jpeg).toBe(await picture('blue'));
  expect(await api('/profile')).toMatchObject({ avatarUri: held?.avatarUri });
});

test('bytes that the server refuses are dropped, and her old picture stays', async () => {
  const { replica, api } = await newPhone();
  for (const jpeg of [await picture('red'), btoa('not a picture')]) {
    await replica.apply(editPicture(jpeg));
    await syncPicture(replica, api);
  }
  expect(replica.snapshot().documents).toMatchObject({
    picture: { jpeg: await picture('red') },
    pictureEdit: null,
    pictureFailure: 'not_an_image',
  });
});
