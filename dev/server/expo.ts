import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

// Keeps Expo from reaching for the network, opening a browser or downloading DevTools.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Runs the Expo CLI. This process and it end together. */
export function runExpo(args: string[], stdio: StdioOptions = 'inherit'): ChildProcess {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio,
    env: { ...process.env, ...OFFLINE },
  });
  expo.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  return expo;
}
