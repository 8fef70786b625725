// Builds everything that ships, and fails if any of it holds code from dev/, test/ or bench/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function run(command: string, env: object = {}): string {
  return execFileSync('npm', command.split(' '), {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
}

function sourcesOf(folder: string, named = /./): string[] {
  const maps = readdirSync(folder).filter((file) => named.test(file) && file.endsWith('.map'));
  return maps.flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
}

function check(name: string, root: string, sources: string[]): void {
  const strays = sources.filter((source) => /^\/?(dev|test|bench)\//.test(source));
  if (!sources.some((source) => source.replace(/^\//, '') === root))
    throw new Error(`${name} does not hold ${root}`);
  if (strays.length > 0) throw new Error(`${name} holds ${strays.join(', ')}`);
  console.log(`${name}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

const { modules } = JSON.parse(run('exec -- depcruise server/src/main.ts --output-type json'));
check(
  'The server',
  'server/src/main.ts',
  modules.map(({ source }: { source: string }) => source),
);

run('run build -- --source-maps');
check('The web app', 'app/src/main.ts', sourcesOf('app/dist/_expo/static/js/web'));
if (
  sourcesOf('app/dist/_expo/static/js/web', /^(main|__common)-/).some((source) => source.includes('/zod/'))
) {
  throw new Error("zod has got into the web app's first download. See app/src/rest-of-app.tsx.");
}

run('exec -w app -- expo export -p ios -p android --no-bytecode --source-maps --output-dir .expo/bundles', {
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://example.org',
});
for (const platform of ['ios', 'android']) {
  check(
    `The ${platform} bundle`,
    'app/src/main.ts',
    sourcesOf(`app/.expo/bundles/_expo/static/js/${platform}`),
  );
}
