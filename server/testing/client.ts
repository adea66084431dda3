/** Calls a server as the app would, whether it runs in this process or another. */
import type { FastifyInstance } from 'fastify';

export interface Answer {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests look into answers of every shape
  body: any;
}

/** A server in this process, or the address of one that is listening. */
export type Target = FastifyInstance | string;

/** `route` is a method and a path under /api, such as 'GET /points'. A string or Buffer body is sent as it is. */
export type Call = (route: string, body?: unknown, headers?: Record<string, string>) => Promise<Answer>;

/** `send` is for a test that has replaced the global `fetch`. */
export function clientOf(target: Target, token?: string, send = fetch): Call {
  return async (route, body, extraHeaders) => {
    const [method, path] = route.split(' ') as ['GET', string];
    const payload =
      typeof body === 'string' || Buffer.isBuffer(body) ? (body as string | Buffer<ArrayBuffer>) : JSON.stringify(body);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    const answer = (status: number, received: Record<string, unknown>, bytes: Buffer): Answer => {
      const isJson = String(received['content-type']).startsWith('application/json');
      return { status, headers: received, bytes, body: isJson ? JSON.parse(bytes.toString()) : undefined };
    };

    if (typeof target !== 'string') {
      const reply = await target.inject({ method, url: `/api${path}`, headers, payload });
      return answer(reply.statusCode, reply.headers, reply.rawPayload);
    }
    const reply = await send(`${target}/api${path}`, { method, headers, body: payload });
    return answer(reply.status, Object.fromEntries(reply.headers), Buffer.from(await reply.arrayBuffer()));
  };
}

export const FORM_HEADERS = { 'content-type': 'multipart/form-data; boundary=edge' };

export function aForm(file: Buffer, field = 'file'): Buffer {
  const head = `--edge\r\ncontent-disposition: form-data; name="${field}"; filename="me.jpg"\r\ncontent-type: image/jpeg\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), file, Buffer.from('\r\n--edge--\r\n')]);
}

export function uploadAvatar(call: Call, file: Buffer, field?: string): Promise<Answer> {
  return call('POST /avatar', aForm(file, field), FORM_HEADERS);
}
