// A message from the audio page is a line of JSON. Audio follows on a line of its own, which spares
// the page from escaping ten megabytes for each minute of it, and the app from parsing them.

export function writePageMessage({ pcmBase64, ...fields }) {
  const json = JSON.stringify(fields);
  return pcmBase64 === undefined ? json : `${json}\n${pcmBase64}`;
}

export function readPageMessage(text) {
  const jsonEnd = text.indexOf('\n');
  if (jsonEnd === -1) return JSON.parse(text);
  return { ...JSON.parse(text.slice(0, jsonEnd)), pcmBase64: text.slice(jsonEnd + 1) };
}
