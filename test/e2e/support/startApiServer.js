const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const LISTENING_PATTERN = /listening on (http:\S+)/;

function waitForApiUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    readline.createInterface(serverProcess.stdout).on('line', line => {
      const match = LISTENING_PATTERN.exec(line);
      if (match) {
        resolve(match[1]);
      }
    });
    serverProcess.once('error', reject);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The API server exited with code ${exitCode} before it listened.`)),
    );
  });
}

/** Starts the development server on a free port, with an empty database of its own. */
async function startApiServer() {
  const scriptPath = path.join(__dirname, 'run_api_server.py');
  const serverProcess = spawn('poetry', ['run', 'python', scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, API_HOST: '127.0.0.1', API_PORT: '0', PYTHONPATH: SERVER_DIRECTORY },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiUrl = await waitForApiUrl(serverProcess);

  /** Returns the code in the latest sign-in email to `email`. */
  async function getSignInCode(email) {
    const response = await fetch(`${apiUrl}/dev/sign-in-code?${new URLSearchParams({ email })}`);
    const { code, message } = await response.json();
    if (!response.ok) {
      throw new Error(message);
    }
    return code;
  }

  async function stopApiServer() {
    // kill() returns false if the process has already exited.
    if (serverProcess.kill()) {
      await once(serverProcess, 'exit');
    }
  }

  return { apiUrl, getSignInCode, stopApiServer };
}

module.exports = { startApiServer };
