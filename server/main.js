import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { closeOnSignals } from './shutdown.js';

try {
  const { host, port, ...settings } = await readConfig(process.env);
  const app = await buildApp(settings);
  closeOnSignals(app);
  await app.listen({ host, port });
  // A connector's stray throw or rejection must not end the service for a whole school. Going on
  // is safe, since the backend stores nothing that could be left half-written.
  process.on('uncaughtException', (error) => app.log.error({ err: error }, 'uncaught'));
} catch (error) {
  console.error(`The backend did not start. ${error.message}`);
  process.exit(1);
}
