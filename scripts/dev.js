// Starts Metro, the browser preview and the server. Each keeps running if another one fails.
const { spawnSync } = require('node:child_process');
const { concurrently } = require('concurrently');

const metroConfig = require('../metro.config');

// A simulator, an emulator and `adb reverse` all reach loopback; a phone on Wi-Fi does not.
const host = process.env.DEV_HOST || '127.0.0.1';

const METRO_COMMAND = {
  name: 'metro',
  prefixColor: 'cyan',
  command:
    `react-native start --no-interactive --host ${host} ` +
    '--custom-log-reporter-path scripts/QuietMetroReporter.js',
};
const PREVIEW_COMMAND = {
  name: 'preview',
  prefixColor: 'yellow',
  command: 'node dev/preview/start.js',
};
const SERVER_COMMAND = {
  name: 'server',
  prefixColor: 'green',
  command: 'poetry -C server run python -m dev',
  env: { API_HOST: host, PYTHONUNBUFFERED: '1' },
};

function isServerInstalled() {
  return (
    spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import uvicorn']).status === 0
  );
}

const commands = [METRO_COMMAND, PREVIEW_COMMAND];
if (isServerInstalled()) {
  commands.push(SERVER_COMMAND);
} else {
  console.log('[server] Not started: run `poetry -C server install`. The app works without it.');
}
console.log(`[metro] Bundler for phones: http://${host}:${metroConfig.server.port}`);

concurrently(commands, { prefix: 'name' }).result.catch(() => {
  process.exitCode = 1;
});
