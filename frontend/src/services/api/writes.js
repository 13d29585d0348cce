import { randomUUID } from 'expo-crypto';
import { tokens } from '../session/tokens';
import { client, isUnreachable } from './client';

/** The server does the work once for a key, and answers a repeat with its first reply. */
export const sendWithKey = async (request, key) =>
  (await client.request({ ...request, headers: { ...request.headers, 'Idempotency-Key': key } }))
    .data;

/** The key was first sent with another body, and that one was carried out. */
export const isKeyTaken = (error) => error.response?.data?.code === 'idempotency_conflict';

/** What an earlier try made. A record with no address of its own is known by its id alone. */
export async function readFirstTry(url, id) {
  if (!id) return {};
  const validateStatus = (status) => [200, 404].includes(status);
  const { status, data } = await client.get(`${url}/${id}`, { validateStatus });
  return status === 200 ? data : { id };
}

// Keys belong to an account, and a request that ran out of time has kept the user long enough.
const mayAskAgain = (error) =>
  isUnreachable(error) && error.code !== 'ECONNABORTED' && Boolean(tokens.get());

/**
 * Returns a function that sends writes. One whose reply is lost is asked for again at once, and
 * keeps its key for the user's own next try, so that either gets the outcome of the first.
 */
export function createSender() {
  let unanswered = null;
  return async (request) => {
    const signature = JSON.stringify(request);
    const key = unanswered?.signature === signature ? unanswered.key : randomUUID();
    unanswered = null;
    try {
      return await sendWithKey(request, key).catch((error) =>
        mayAskAgain(error) ? sendWithKey(request, key) : Promise.reject(error),
      );
    } catch (error) {
      if (isUnreachable(error)) unanswered = { signature, key };
      throw error;
    }
  };
}
