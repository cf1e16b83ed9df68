// The audio page by itself, spoken to as react-native-webview does, with the test as the app.
import { EventEmitter, once } from 'node:events';
import pageHtml from '../../src/audioPage/page.generated.js';
import { readPageMessage } from '../../src/utils/pageMessages.js';
import { encodeWav } from '../../src/utils/wav.js';
import { waitForSound } from './listen.js';

const PAGE_URL = 'https://localhost/';

export const bytesOf = (...base64Parts) =>
  Uint8Array.from(Buffer.concat(base64Parts.map((part) => Buffer.from(part, 'base64')))).buffer;

/** `target` is where messages arrive: 'window' on iOS and 'document' on Android. */
export async function openBarePage(page, { project, samples = {}, target = 'window' }) {
  const messages = new EventEmitter();
  await page.exposeFunction('tellTest', (text) => {
    const message = readPageMessage(text);
    messages.emit(message.type, message);
  });
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.tellTest(text) };
  });
  await page.route(PAGE_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: pageHtml })
  );
  await Promise.all([once(messages, 'ready'), page.goto(PAGE_URL)]);

  const send = (message) =>
    page.evaluate(
      ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
      [target, JSON.stringify(message)]
    );

  await send({ type: 'openOutput', hasLargeBuffer: false });
  for (const [sampleUri, pcm] of Object.entries(samples)) {
    const wavBase64 = Buffer.from(encodeWav(pcm)).toString('base64');
    await send({ type: 'setSample', sampleUri, wavBase64 });
  }
  await send({ type: 'change', changes: [{ path: ['project'], value: project }] });
  await waitForSound(page);

  /** Sends `message`, and resolves to the next message of `answerType`. */
  async function ask(message, answerType) {
    const [[answer]] = await Promise.all([once(messages, answerType), send(message)]);
    return answer;
  }

  return { messages, send, ask };
}
