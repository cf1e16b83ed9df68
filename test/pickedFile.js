/** What the file picker gives for a file with these bytes. */
export const pickedFile = (bytes, name = 'Sound.zip') => ({
  name,
  size: bytes.length,
  readBytes: async () => new Uint8Array(bytes),
});
