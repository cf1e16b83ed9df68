import { createStore } from 'zustand/vanilla';
import { sessionFormat } from '../../model/formats/sessionFormat.js';

const SESSION_KEY = 'platformSession';
const EXPIRED = 'Your session has ended. Sign in again.';

/** Who is signed in. `endedBecause` is set when a session ends without the user asking for it. */
export function createAccount({ client, secureStore }) {
  const status = createStore(() => ({ session: null, endedBecause: null }));
  const session = () => status.getState().session;
  const restored = restore();

  async function restore() {
    try {
      const text = await secureStore.getItemAsync(SESSION_KEY);
      if (text) status.setState({ session: sessionFormat.read(text) });
    } catch (error) {
      status.setState({ endedBecause: `Your saved sign-in cannot be read. ${error.message}` });
    }
  }

  async function begin(answer) {
    const started = { signedIn: true, ...answer };
    await secureStore.setItemAsync(SESSION_KEY, sessionFormat.write(started));
    status.setState({ session: started, endedBecause: null });
  }

  async function end(endedBecause = null) {
    status.setState({ session: null, endedBecause });
    await secureStore.deleteItemAsync(SESSION_KEY);
  }

  async function endOnPlatform(accessToken) {
    try {
      await client.signOut(accessToken);
    } catch (error) {
      const wasAlreadyOver = error.status === 401;
      if (!wasAlreadyOver) throw error;
    }
  }

  async function endIfExpired() {
    await restored;
    if (session() && Date.parse(session().expiresAt) <= Date.now()) await end(EXPIRED);
  }

  return {
    status,
    end,
    endIfExpired,
    signIn: async (credentials) => begin(await client.signIn(credentials)),
    register: async (details) => begin(await client.register(details)),
    dismissEnding: () => status.setState({ endedBecause: null }),

    /** Runs `call(accessToken)`. An expired token or a 401 ends the session. */
    async withToken(call) {
      await endIfExpired();
      const used = session();
      if (!used) throw new Error(EXPIRED);
      try {
        return await call(used.accessToken);
      } catch (error) {
        if (error.status === 401 && session() === used) await end(error.message);
        throw error;
      }
    },

    /** Ends the session on the device and on the platform, each even if the other fails. */
    async signOut() {
      await Promise.all([endOnPlatform(session().accessToken), end()]);
    },
  };
}
