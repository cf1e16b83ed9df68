/** The 'health' feed: each heartbeat's figures, and how long a message to the audio thread takes. */
export function reportHealth(link, feeds) {
  let figures = null;

  link.on('heartbeat', ({ sampleRate, outputLatencySeconds, load }) => {
    if (!feeds.isWatched('health')) return;
    figures = { sampleRate, outputLatencySeconds, load };
    link.send({ type: 'ping', sentAtMs: performance.now() });
  });

  link.on('pong', ({ sentAtMs }) => {
    const roundTripSeconds = (performance.now() - sentAtMs) / 1000;
    feeds.deliver({ health: { ...figures, roundTripSeconds } });
  });
}
