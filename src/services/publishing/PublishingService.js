import NetInfo from '@react-native-community/netinfo';
import { openBrowserAsync } from 'expo-web-browser';
import { createStore } from 'zustand/vanilla';
import { createAccount } from './account.js';
import { createPlatformClient } from './platformClient.js';
import { createUploader } from './uploader.js';

const UNPUBLISHED = {
  publishState: 'none',
  remoteUrl: null,
  publishedDetails: null,
  errorMessage: null,
};

function watchConnection() {
  const connection = createStore(() => ({ isOffline: false }));
  // Left on, this polls a Google address on iOS, which says nothing about the platform.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    connection.setState({ isOffline: isConnected === false });
  });
  return connection;
}

/** The account on the audio platform, and the songs published there. */
export function createPublishingService({ platformUrl, secureStore, files, records }) {
  const address = platformUrl?.trim();
  const client = createPlatformClient(address);
  const account = createAccount({ client, secureStore });
  const uploader = createUploader({ client, account, records, files });
  const listSongs = () => account.withToken(client.listSongs);

  async function forgetLinksTo(songs) {
    const urls = songs.map(({ url }) => url);
    const linked = records.all().filter(({ remoteUrl }) => urls.includes(remoteUrl));
    await Promise.all(linked.map(({ id }) => records.update(id, UNPUBLISHED)));
  }

  return {
    isSetUp: Boolean(address),
    connection: watchConnection(),
    account,
    uploader,
    listSongs,
    openLink: (url) => openBrowserAsync(url),

    async takeDown(song) {
      try {
        await account.withToken((token) => client.takeDown(token, song.id));
      } catch (error) {
        const wasAlreadyDown = error.status === 404;
        if (!wasAlreadyDown) throw error;
      }
      await forgetLinksTo([song]);
    },

    signOut() {
      uploader.cancelAll();
      return account.signOut();
    },

    async deleteAccount() {
      uploader.cancelAll();
      const songs = await listSongs();
      await account.withToken(client.deleteAccount);
      await account.end();
      await forgetLinksTo(songs);
    },
  };
}
