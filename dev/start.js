import { runExpo } from './expo.js';

runExpo(['start', ...process.argv.slice(2), 'dev']);
