import { parseArgs } from 'node:util';
import { readDatabaseUrl, runCommand } from './config';
import { importDirectory, removeSource } from './features/finder/directory/import';
import { forEachFile } from './features/finder/file-command';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { remove: { type: 'boolean' } },
  });
  await forEachFile(readDatabaseUrl(), positionals, (db, file) =>
    values.remove
      ? removeSource(db, file)
      : importDirectory(db, file, {
          onProgress: (stage, done, total) => console.error(`  ${stage} ${done} of ${total}`),
        }),
  );
});
