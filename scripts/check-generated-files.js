// Runs the generators, and fails if that changes a file. It needs no clean working tree.
const { execSync } = require('node:child_process');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const GENERATOR_SCRIPTS = ['generate:usp', 'generate:api'];
const GENERATED_PATHS = [
  'server/openapi.json',
  'server/trellis/usp/generated',
  'src/lib/api/generated',
];

function listFiles(entryPath) {
  if (statSync(entryPath).isFile()) return [entryPath];
  return readdirSync(entryPath)
    .filter((name) => name !== '__pycache__')
    .flatMap((name) => listFiles(path.join(entryPath, name)));
}

function readGeneratedFiles() {
  const filePaths = GENERATED_PATHS.flatMap(listFiles);
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
for (const script of GENERATOR_SCRIPTS) {
  execSync(`npm run --silent ${script}`, { stdio: 'inherit' });
}
const currentFiles = readGeneratedFiles();

const changedPaths = [...new Set([...previousFiles.keys(), ...currentFiles.keys()])].filter(
  (filePath) => previousFiles.get(filePath) !== currentFiles.get(filePath),
);
if (changedPaths.length > 0) {
  console.error(
    `These files were out of date and have been regenerated:\n${changedPaths.join('\n')}`,
  );
  process.exitCode = 1;
}
