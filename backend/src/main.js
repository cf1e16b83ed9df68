import { StartupError } from './errors.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

try {
  const app = await startServer(readSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Jackfield's server is running at ${app.publicUrl()}`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
