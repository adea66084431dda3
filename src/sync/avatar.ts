import { ApiError, type ApiClient, type FailureCode } from '@/api/client';
import type { PictureEdit } from '@/db/documents';
import { formFile } from '@/platform/formFile';
import { readJpeg } from '@/platform/jpeg';

import type { Edit, Replica } from '@/replica/replica';

/** Sending the same bytes again cannot help. */
const REFUSALS: FailureCode[] = ['invalid_input', 'too_large', 'not_an_image', 'unsupported_image', 'too_many_pixels'];

/** Null removes her picture. */
export const editPicture =
  (jpeg: string | null): Edit =>
  () => ({ documents: { pictureEdit: { jpeg }, pictureFailure: null } });

export const clearPictureFailure: Edit = () => ({ documents: { pictureFailure: null } });

const takeSent =
  (sent: PictureEdit, avatarUri: string | null): Edit =>
  ({ documents: { member, pictureEdit } }) => ({
    documents: {
      member: member && { ...member, avatarUri },
      picture: avatarUri && sent.jpeg ? { avatarUri, jpeg: sent.jpeg } : null,
      // One that she chose in the meantime is still to go.
      ...(pictureEdit === sent && { pictureEdit: null, pictureFailure: null }),
    },
  });

/** A refused picture is dropped, so that her old one shows again; any other failure keeps it for another try. */
const takeFailure =
  (sent: PictureEdit, code: FailureCode): Edit =>
  ({ documents }) =>
    documents.pictureEdit === sent
      ? { documents: { pictureFailure: code, ...(REFUSALS.includes(code) && { pictureEdit: null }) } }
      : {};

/** Resolves to her new `avatarUri`. */
async function send(api: ApiClient, { jpeg }: PictureEdit): Promise<string | null> {
  if (!jpeg) return api('/avatar', { method: 'DELETE' }).then(() => null);
  const body = new FormData();
  body.append('file', formFile(jpeg));
  return (await api<{ avatarUri: string }>('/avatar', { method: 'POST', body })).avatarUri;
}

async function pushPicture(replica: Replica, api: ApiClient): Promise<void> {
  const { pictureEdit } = replica.snapshot().documents;
  if (!pictureEdit) return;
  try {
    await replica.apply(takeSent(pictureEdit, await send(api, pictureEdit)));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await replica.apply(takeFailure(pictureEdit, error.code));
  }
}

async function pullPicture(replica: Replica, api: ApiClient): Promise<void> {
  const { member, picture, pictureEdit } = replica.snapshot().documents;
  const avatarUri = member?.avatarUri ?? null;
  if (pictureEdit || avatarUri === (picture?.avatarUri ?? null)) return;
  const held = avatarUri && { avatarUri, jpeg: await readJpeg(await api<Blob>('/avatar', { binary: true })) };
  await replica.apply(() => ({ documents: { picture: held || null } }));
}

const lastTurns = new WeakMap<Replica, Promise<void>>();

/** Sends her picture or fetches it, one transfer at a time. It never rejects: what fails is tried again next round. */
export function syncPicture(replica: Replica, api: ApiClient): Promise<void> {
  const turn = Promise.resolve(lastTurns.get(replica))
    .then(() => pushPicture(replica, api))
    .then(() => pullPicture(replica, api))
    .catch(() => undefined);
  lastTurns.set(replica, turn);
  return turn;
}
