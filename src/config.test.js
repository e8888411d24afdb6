import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const COMPILE_SCRIPT = "require('@babel/core').transformFileSync('src/config.js').code";

/** Compiles in a new process, because react-native-dotenv reads the environment only once. */
async function compileConfig(environment) {
  const { stdout } = await promisify(execFile)(process.execPath, ['--print', COMPILE_SCRIPT], {
    env: { ...process.env, ...environment },
  });
  return stdout;
}

test('a release build inlines an https API_URL', async () => {
  const code = await compileConfig({ BABEL_ENV: 'production', API_URL: 'https://api.example.com' });

  expect(code).toContain('"https://api.example.com"');
});

test.each(['http://api.example.com', 'api.example.com', 'https://', ' '])(
  'a release build rejects API_URL "%s"',
  async apiUrl => {
    await expect(compileConfig({ BABEL_ENV: 'production', API_URL: apiUrl })).rejects.toThrow(
      `API_URL (${apiUrl}) must be an https URL`,
    );
  },
);

test('a debug build needs no valid API_URL', async () => {
  await expect(compileConfig({ BABEL_ENV: 'development', API_URL: ' ' })).resolves.toContain(
    'apiUrl',
  );
});
