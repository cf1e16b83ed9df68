import { OfflineRenderer } from './OfflineRenderer.js';

const renderer = new OfflineRenderer(self);
self.onmessage = ({ data }) => renderer.receive(data);
