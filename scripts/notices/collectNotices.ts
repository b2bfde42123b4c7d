import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Notice } from '../../src/presentation/legal/Notice';
import { listShippedPackages, type InstalledPackage } from './shippedPackages';

const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

/** By name or scope, for packages without a licence file: another of the same holder that has it. */
const LICENCE_FILE_PACKAGES: Record<string, string> = {
  '@react-native': 'react-native',
  'metro-runtime': 'react-native',
  'victory-vendor': 'victory-core',
};

/** For packages whose package.json has no `license`. */
const UNDECLARED_LICENCES: Record<string, string> = { suncalc: 'BSD-2-Clause' };

/** Joins lines that were wrapped for a terminal, so that a phone can wrap them itself. */
export function unwrapLines(text: string): string {
  return text
    .replace(/[^\S\n]*\n[^\S\n]*/g, '\n')
    .replace(/^[-=]{3,}$/gm, '')
    .replace(/(?<=\S)\n(?!\n|Copyright |[*-] |\d+[.)] )/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function readLicenceTexts({ directory }: InstalledPackage): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => unwrapLines(readFileSync(path.join(directory, entry.name), 'utf8')));
}

/** Stands for the licence text of a package that publishes none. */
function describeDeclaredLicence({ name, author, license }: InstalledPackage): string {
  const holder = typeof author === 'object' ? author.name : (author ?? `the ${name} authors`);
  return `Copyright (c) ${holder}\n\nLicensed under ${license}: https://spdx.org/licenses/`;
}

/** One notice for all installed versions of `installedPackage`. */
function createNotice(installedPackage: InstalledPackage, packages: InstalledPackage[]): Notice {
  const { name } = installedPackage;
  const licence = installedPackage.license ?? UNDECLARED_LICENCES[name];
  if (!licence) throw new Error(`${name} declares no licence: add it to UNDECLARED_LICENCES`);

  const [scopeOrName = name] = name.split('/');
  const sourceName = LICENCE_FILE_PACKAGES[scopeOrName] ?? name;
  const texts = packages.filter((item) => item.name === sourceName).flatMap(readLicenceTexts);
  const text = uniq(texts).join('\n\n') || describeDeclaredLicence(installedPackage);
  return { name, licence, text };
}

/** The notices of the packages that the project ships and `dataNotices`, sorted by name. */
export function collectNotices(projectDirectory: string, dataNotices: Notice[] = []): Notice[] {
  const packages = listShippedPackages(projectDirectory);
  const notices = uniqBy(packages, 'name').map((item) => createNotice(item, packages));
  return sortBy([...notices, ...dataNotices], 'name');
}
