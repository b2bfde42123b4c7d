import { runCommand } from '../runCommand';
import { importResponse } from './importResponse';

void runCommand(async () => {
  const { output, warnings } = await importResponse(process.argv.slice(2), Date.now());
  for (const warning of warnings) console.error(`Warning: ${warning}`);
  console.log(output);
});
