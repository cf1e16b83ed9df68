import { readPageMessage, writePageMessage } from './pageMessages.js';

test.each([
  ['no audio', { type: 'ready' }],
  ['audio', { type: 'chunk', id: 1, progress: 0.5, pcmBase64: 'AAEC+/==' }],
  ['a line break in its words', { type: 'refusal', reason: 'One\nTwo' }],
])('a message with %s is read as it was written', (_, message) => {
  expect(readPageMessage(writePageMessage(message))).toStrictEqual(message);
});
