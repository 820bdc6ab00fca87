import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks the output of `expo export --source-maps` in dist/.
const MAX_BYTECODE_BYTES = 10_000_000;
const DEVELOPMENT_MODULE = /^\/?(dev|test|e2e|benchmarks|server)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (mapName === undefined) {
    throw new Error(`"${directory}" has no source map`);
  }
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx relative to the project root`,
    );
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }

  const bundleName = path.basename(mapName, '.map');
  const byteCount = statSync(path.join(directory, bundleName)).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);
  if (bundleName.endsWith('.hbc') && byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
}
