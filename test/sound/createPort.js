/** A message port that keeps a copy of all that is posted to it. */
export function createPort() {
  const messages = [];
  return {
    postMessage: (message) => messages.push(structuredClone(message)),
    posted: (type) => messages.filter((message) => message.type === type),
  };
}
