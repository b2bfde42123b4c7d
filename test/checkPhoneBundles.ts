// Fails if a phone bundle holds a file from dev/ or test/, or a package without an open-source
// notice. The argument is the output directory of `expo export --source-maps`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../server/src/runCommand';
import notices from '../src/presentation/legal/notices.json';

/** Paths relative to the repository root. */
function listBundledFiles(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

function listPackagesWithoutNotice(files: string[]): string[] {
  const packageNames = files.flatMap(
    (file) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter((name) => !notices.some((item) => item.name === name));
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
    const unlistedPackages = listPackagesWithoutNotice(files);
    if (unlistedPackages.length > 0) {
      throw new Error(
        `notices.json lacks ${unlistedPackages.join(', ')} of the ${platform} bundle. See scripts/notices/shippedPackages.ts.`,
      );
    }
    console.log(`The ${platform} bundle has ${files.length} files, none from dev/ or test/.`);
  }
});
