import { createServer } from 'node:http';
import Database from 'better-sqlite3';
import { TestEnvironment } from 'jest-environment-node';
import { startStandIn } from '../../../server/stand-in/start.js';

/** Gives each test file, as `host`, the parts of Node that the phone presets replace or cannot load. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.standIn = await startStandIn();
    this.global.host = { ...this.standIn, fetch, performance, createServer, Database };
  }

  async teardown() {
    await this.standIn.close();
    await super.teardown();
  }
}
