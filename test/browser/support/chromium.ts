import which from 'which';

/** Keeps Chromium from contacting anything but the page under test. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export function findChromium(): string {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  const executablePath = which.sync(command, { nothrow: true });
  if (!executablePath) {
    throw new Error(
      `Cannot find ${command}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
