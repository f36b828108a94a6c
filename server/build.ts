import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import argon2Manifest from '@node-rs/argon2/package.json';
import { buildSync } from 'esbuild';

import { MIGRATIONS_DIRECTORY } from './paths';

const outputDirectory = path.join(__dirname, 'dist');

/** A native addon cannot be bundled. npm installed only this platform's optional dependency. */
function copyArgon2Packages(): void {
  const modulesDirectory = path.join(require.resolve('@node-rs/argon2/package.json'), '../../..');
  for (const name of [argon2Manifest.name, ...Object.keys(argon2Manifest.optionalDependencies)]) {
    const packageDirectory = path.join(modulesDirectory, name);
    if (!existsSync(packageDirectory)) continue;
    cpSync(packageDirectory, path.join(outputDirectory, 'node_modules', name), { recursive: true });
  }
}

function writeManifest(): void {
  const manifest = {
    name: 'cabsight-server',
    private: true,
    scripts: { start: 'node server.js', admin: 'node admin.js' },
    dependencies: { [argon2Manifest.name]: argon2Manifest.version },
  };
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

rmSync(outputDirectory, { recursive: true, force: true });
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/server.ts', 'src/admin.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [argon2Manifest.name],
});
cpSync(MIGRATIONS_DIRECTORY, path.join(outputDirectory, 'migrations'), { recursive: true });
copyArgon2Packages();
writeManifest();
console.log(`Built ${outputDirectory}`);
