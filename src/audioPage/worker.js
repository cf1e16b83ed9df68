import { FILE_SAMPLE_RATE } from '../constants/studio.js';
import { warmUp } from '../engine/warmUp.js';
import { OfflineRenderer } from './OfflineRenderer.js';

// Each thread has its own JIT. Warming it at launch halves the time of the first capture.
warmUp(FILE_SAMPLE_RATE);

const renderer = new OfflineRenderer(self);
self.onmessage = ({ data }) => renderer.receive(data);
