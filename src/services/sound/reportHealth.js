/** The 'health' feed: each heartbeat's figures, and how long a message to the audio thread takes. */
export function reportHealth(link, feeds) {
  let figures = null;

  link.on('heartbeat', ({ sampleRate, outputLatencySeconds, load }) => {
    if (!feeds.isWatched('health')) return;
    figures = { sampleRate, outputLatencyMs: outputLatencySeconds * 1000, load };
    link.send({ type: 'ping', sentAtMs: performance.now() });
  });

  link.on('pong', ({ sentAtMs }) => {
    feeds.deliver({ health: { ...figures, roundTripMs: performance.now() - sentAtMs } });
  });
}
