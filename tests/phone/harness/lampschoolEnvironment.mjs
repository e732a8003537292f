import { buildApp } from '../../../server/app.js';
import { createConnector } from '../../../server/connectors/lampschool/index.js';
import { DEMO_TOKEN_KEY } from '../../../server/tokens.js';
import { PASSWORD, RECORDED, startReplay } from '../../server/lampschoolReplay.js';
import PhoneEnvironment from './environment.mjs';

/** Points the app at the real backend on a replay of LAMPSchool, which is `host.lampschool`. */
export default class LampschoolEnvironment extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.replay = await startReplay();
    const env = { LAMPSCHOOL_SCHOOLS: JSON.stringify([{ ...this.replay.school, notices: true }]) };
    this.backend = await buildApp({
      connector: createConnector(env, { keepReplyMs: 0 }),
      tokenKey: DEMO_TOKEN_KEY,
      limits: { shutdownMs: 0 },
    });
    this.global.host.url = await this.backend.listen({ host: '127.0.0.1', port: 0 });
    this.global.host.lampschool = { replay: this.replay, PASSWORD, RECORDED };
  }

  async teardown() {
    this.replay.close();
    await this.backend.close();
    await super.teardown();
  }
}
