import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { collectNotices, unwrapLines } from '../../../scripts/notices/collectNotices';

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'wattvane-notices-'));
  writePackage('.', { dependencies: { chart: '1' }, devDependencies: { linter: '1' } });
});
afterEach(() => rmSync(projectDirectory, { recursive: true }));

function writePackage(relativePath: string, fields: object = {}, licenceText?: string) {
  const directory = path.join(projectDirectory, relativePath);
  const packageJson = { name: path.basename(directory), license: 'MIT', ...fields };
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'package.json'), JSON.stringify(packageJson));
  if (licenceText) writeFileSync(path.join(directory, 'LICENSE.md'), licenceText);
}

const listNoticeNames = () => collectNotices(projectDirectory).map(({ name }) => name);

test("a notice has the package's own licence text", () => {
  writePackage('node_modules/chart', {}, 'The terms of chart.');
  expect(collectNotices(projectDirectory)).toEqual([
    { name: 'chart', licence: 'MIT', text: 'The terms of chart.' },
  ]);
});

test('nested and circular dependencies are listed once each', () => {
  writePackage('node_modules/chart', { dependencies: { axis: '1' } });
  writePackage('node_modules/chart/node_modules/axis', { dependencies: { chart: '1' } });
  expect(listNoticeNames()).toEqual(['axis', 'chart']);
});

test('development dependencies and build tools are left out', () => {
  writePackage('node_modules/chart', { dependencies: { 'babel-plugin-chart': '1' } });
  writePackage('node_modules/babel-plugin-chart');
  writePackage('node_modules/linter');
  expect(listNoticeNames()).toEqual(['chart']);
});

test('a package without a licence file is credited from its package.json', () => {
  writePackage('node_modules/chart', { author: { name: 'The chart team' }, license: 'ISC' });
  expect(collectNotices(projectDirectory)[0]?.text).toMatch(/The chart team\s+Licensed under ISC/);
});

test('a package that declares no licence is refused', () => {
  writePackage('node_modules/chart', { license: undefined });
  expect(listNoticeNames).toThrow('chart declares no licence');
});

test('unwrapping keeps paragraphs, copyright lines and list items apart', () => {
  expect(
    unwrapLines('Copyright A\r\nCopyright B\r\n\r\n1. Keep\r\n   this.\r\n2. And this.\r\n'),
  ).toBe('Copyright A\nCopyright B\n\n1. Keep this.\n2. And this.');
});
