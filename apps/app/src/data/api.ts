import { ApiError, type Client, createClient, UnreachableError } from '@fieldday/core';
import { SERVER_URL } from '@/platform/server-url';
import { noteReachable } from './connection';
import { forgetSession, useSession } from './session';

const currentToken = (): string | undefined => useSession.getState().session?.token;
const client = createClient(SERVER_URL, currentToken);

/** The typed client. It also notices when the server is out of reach, or has ended the session. */
export const api: Client = async (route, ...rest) => {
  const token = currentToken();
  try {
    const reply = await client(route, ...rest);
    noteReachable(true);
    return reply;
  } catch (error) {
    if (!rest[0]?.signal?.aborted) noteReachable(!(error instanceof UnreachableError));
    if (error instanceof ApiError && error.code === 'signed_out' && token === currentToken())
      await forgetSession({ revoked: true });
    throw error;
  }
};
