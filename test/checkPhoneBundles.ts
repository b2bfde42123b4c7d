// Fails if a phone bundle holds a file from dev/ or test/. The argument is the output directory of
// `expo export --source-maps`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../server/src/runCommand';

/** Paths relative to the repository root. */
function listBundledFiles(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

void runCommand(async () => {
  const [exportDirectory = 'dist'] = process.argv.slice(2);
  for (const platform of ['ios', 'android']) {
    const files = listBundledFiles(exportDirectory, platform);
    if (!files.includes('App.tsx')) {
      throw new Error(`The ${platform} source map lacks App.tsx, so its paths cannot be checked.`);
    }
    const forbiddenFiles = files.filter((file) => /^(dev|test)\//.test(file));
    if (forbiddenFiles.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenFiles.join(', ')}`);
    }
    console.log(`The ${platform} bundle has ${files.length} files, none from dev/ or test/.`);
  }
});
