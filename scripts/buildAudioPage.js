// Bundles the audio page, with its worklet and worker, into one HTML string that the app imports.
// The page needs source text, and Hermes keeps only bytecode of what Metro bundles.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { PAGE_BUILD_OPTIONS } from './pageBuildOptions.js';

const inPageFolder = (name) => fileURLToPath(new URL(`../src/audioPage/${name}`, import.meta.url));

async function bundle(entry, define = {}) {
  const { outputFiles } = await build({
    ...PAGE_BUILD_OPTIONS,
    entryPoints: [inPageFolder(entry)],
    define,
  });
  return outputFiles[0].text;
}

const script = await bundle('page.js', {
  WORKLET_SOURCE: JSON.stringify(await bundle('worklet.js')),
  WORKER_SOURCE: JSON.stringify(await bundle('worker.js')),
});
const html = `<!doctype html><meta charset="utf-8"><title>Sound</title><script>${script}</script>`;
await writeFile(inPageFolder('page.generated.js'), `export default ${JSON.stringify(html)};\n`);
