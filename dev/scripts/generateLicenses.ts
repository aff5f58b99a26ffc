import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

// Writes the list that the Licences screen shows. Run it after changing a production dependency.

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'features/settings/licenses.json');

/** Indirect dependencies that run only at build time or on Node, so no phone receives them. */
const UNSHIPPED_PACKAGE_PATTERN = new RegExp(
  `^(${[
    '@babel/(?!runtime$).+',
    '@expo/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config)',
    '@expo/(plist|prebuild-config|schema-utils|spawn-async)',
    '@grpc/.+',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '@testing-library/.+',
    '@types/.+',
    'babel-.+',
    'expo-modules-autolinking',
    'hermes-compiler',
    'metro-(?!runtime$).+',
    'react-devtools-core',
    'yargs',
  ].join('|')})$`,
);
const COPYRIGHT_LINE_PATTERN = /^\W*(Copyright (?:\(c\)|©|\d{4}).{3,110})$/im;

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/** Package names by copyright notice, by SPDX expression. A missing notice is the empty string. */
type LicenseIndex = Record<string, Record<string, string[]>>;

function readManifest(packageDirectory: string): Manifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8')) as Manifest;
}

function findPackageDirectory(name: string, startDirectory: string): string {
  const packageDirectory = path.join(startDirectory, 'node_modules', name);
  if (existsSync(packageDirectory)) return packageDirectory;
  if (startDirectory === ROOT_DIRECTORY) throw new Error(`Package "${name}" is not installed`);
  return findPackageDirectory(name, path.dirname(startDirectory));
}

function listShippedPackageDirectories(): string[] {
  // Iterating a Set also visits the entries that are added during the loop.
  const directories = new Set([ROOT_DIRECTORY]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (directory === ROOT_DIRECTORY || !UNSHIPPED_PACKAGE_PATTERN.test(name)) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  directories.delete(ROOT_DIRECTORY);
  return [...directories];
}

function readCopyrightNotice(packageDirectory: string): string {
  const fileName = readdirSync(packageDirectory).find((name) => /^licen[cs]e/i.test(name));
  if (!fileName) return '';
  const licenseText = readFileSync(path.join(packageDirectory, fileName), 'utf8');
  return COPYRIGHT_LINE_PATTERN.exec(licenseText)?.[1]?.trim() ?? '';
}

function buildLicenseIndex(): LicenseIndex {
  const packages = listShippedPackageDirectories()
    .map((directory) => ({ ...readManifest(directory), notice: readCopyrightNotice(directory) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));

  const index: LicenseIndex = {};
  for (const { name, license, notice } of packages) {
    if (!license) throw new Error(`Package "${name}" declares no "license"`);
    const names = ((index[license] ??= {})[notice] ??= []);
    if (!names.includes(name)) names.push(name);
  }
  return index;
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildLicenseIndex(), null, 2)}\n`);
