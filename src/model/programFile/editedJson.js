import JSON5 from 'json5';

const ENCODINGS_BY_FIRST_BYTE = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };

// A loose value is one that JSON takes only in quotes, such as 0,5 or True. Strings are matched
// too, so that what is inside them is left alone.
const STRING_OR_LOOSE_VALUE = /"(?:[^"\\\n]|\\.)*"?|:[ \t]*([+-]?\d+,\d+|true|false)/gi;

const quoteLooseValues = (text) =>
  text.replace(STRING_OR_LOOSE_VALUE, (match, value) => (value ? `:"${value}"` : match));

function decodeText(bytes) {
  const decoder = new TextDecoder(ENCODINGS_BY_FIRST_BYTE[bytes[0]] ?? 'utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch (cause) {
    throw new Error('Its program.json is not Unicode text. Save it as UTF-8.', { cause });
  }
}

/** Parses program.json as an editor may have saved it, comments and decimal commas included. */
export function parseEditedJson(bytes) {
  const text = quoteLooseValues(decodeText(bytes));
  try {
    return JSON5.parse(text);
  } catch (cause) {
    const advice = 'Check the commas, brackets and straight quotes there.';
    throw new Error(`Its program.json is damaged at line ${cause.lineNumber}. ${advice}`, {
      cause,
    });
  }
}
