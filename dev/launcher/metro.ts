import { spawn, type ChildProcess } from 'node:child_process';

const EXPO_ARGUMENTS = {
  browser: ['dev', '--web', '--localhost'],
  phone: ['dev/phone', '--go', '--lan'],
};

export interface MetroOptions {
  app: keyof typeof EXPO_ARGUMENTS;
  host: string;
  port: number;
  apiUrl: string;
  isLive: boolean;
}

export function getAppUrl({ app, host, port }: MetroOptions): string {
  return `${app === 'phone' ? 'exp' : 'http'}://${host}:${port}`;
}

export function startMetro({ app, host, port, apiUrl, isLive }: MetroOptions): ChildProcess {
  const expoArguments = ['start', ...EXPO_ARGUMENTS[app], '--port', String(port)];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      // No Expo account or update check.
      EXPO_OFFLINE: '1',
      // Skips the QR code and the native debugger's download, which only a phone needs.
      ...(app === 'browser' && { EXPO_UNSTABLE_HEADLESS: '1' }),
      BROWSER: 'none',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_LIVE_DATA: isLive ? '1' : '0',
    },
  });
}
