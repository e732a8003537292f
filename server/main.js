import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { closeOnSignals } from './shutdown.js';

try {
  const { host, port, ...settings } = await readConfig(process.env);
  const app = await buildApp(settings);
  closeOnSignals(app);
  await app.listen({ host, port });
} catch (error) {
  console.error(`The backend did not start. ${error.message}`);
  process.exit(1);
}
