/** How esbuild bundles the engine: for the audio page, and for the benchmark that times it. */
export const PAGE_BUILD_OPTIONS = { bundle: true, minify: true, target: 'es2022', write: false };
