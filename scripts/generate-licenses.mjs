// Collects the licence of every production package for the licences screen. Runs after install.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/constants/licenses.generated.json';

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readLicense(directory, { license = '' }) {
  const { name, version } = readJson(`${directory}/package.json`);
  const text = readdirSync(directory, { withFileTypes: true })
    .filter(
      entry =>
        entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name),
    )
    .map(entry => readFileSync(`${directory}/${entry.name}`, 'utf8').trim())
    .join('\n\n');
  return { name, version, license, text };
}

const licenses = Object.entries(readJson('package-lock.json').packages)
  .filter(
    ([directory, { dev, devOptional }]) =>
      !dev && !devOptional && existsSync(directory),
  )
  .map(([directory, entry]) => readLicense(directory, entry));

const uniqueLicenses = [
  ...new Map(licenses.map(license => [license.name, license])).values(),
];
uniqueLicenses.sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
writeFileSync(OUTPUT_PATH, JSON.stringify(uniqueLicenses));
