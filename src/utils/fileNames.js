// Every script and emoji is kept. Of ASCII's punctuation, only what means nothing special in a path
// or a file address is, and the invisible marks that reverse the reading order are dropped.
const UNSAFE = /[^\w .,()'!&+\-\u00a0-\uffff]|[\u202a-\u202e\u2066-\u2069]/g;

/** A file name that iOS and Android accept, from any name that a user typed. */
export function safeFileName(name, extension) {
  const stem = name
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${stem || 'Untitled'}.${extension}`;
}
