#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { readPort, requireWebBuild } from './config.js';
import { closeOnSignals } from './shutdown.js';
import { DEMO_SIGN_INS } from './stand-in/signIns.js';
import { startStandIn } from './stand-in/start.js';

try {
  const standIn = await startStandIn({
    port: readPort(process.env, 4173),
    webRoot: requireWebBuild(fileURLToPath(new URL('../dist', import.meta.url))),
  });
  closeOnSignals(standIn);
  console.log(`School Grade Diary is at ${standIn.url}\n\n${DEMO_SIGN_INS}\n\nCtrl+C stops it.`);
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is taken. Stop the program that uses it, or set PORT to another.`
      : error.message,
  );
  process.exit(1);
}
