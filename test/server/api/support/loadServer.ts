// The API as a process of its own for load tests. It prints its retained memory on SIGUSR2.
import { runCommand } from '../../../../server/src/runCommand';
import { startTestApi } from './testApi';

void runCommand(async () => {
  const api = await startTestApi(process.env.DATABASE_URL!, {
    RATE_LIMIT_PER_MINUTE: process.env.RATE_LIMIT_PER_MINUTE!,
  });
  let reportCount = 0;
  process.on('SIGUSR2', () => {
    // Buffers are freed by the second collection.
    globalThis.gc!();
    globalThis.gc!();
    const { heapUsed, external } = process.memoryUsage();
    console.log(`memory report ${++reportCount}: ${heapUsed + external} bytes`);
  });
  process.stdout.write(api.logLines.join(''));
});
