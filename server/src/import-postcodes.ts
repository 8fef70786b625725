import { readDatabaseUrl, runCommand } from './config';
import { loadGazetteer } from './core/places/gazetteer';
import { forEachFile } from './features/finder/file-command';
import { importPostcodes } from './features/finder/postcodes';

await runCommand(() =>
  forEachFile(readDatabaseUrl(), process.argv.slice(2), async (db, file) =>
    importPostcodes(db, await loadGazetteer(), file),
  ),
);
