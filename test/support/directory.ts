import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Invented businesses, with numbers that are kept for fiction. */
export const LEEDS_CSV = `name,category,address,phone,website,lat,lon
Oakfield Funeral Service,funeral_directors,"12 Mill Lane, Leeds",0113 496 0123; 0113 496 0999,,53.8,-1.55
Hill Top Crematorium,crematorium,,,,53.845,-1.6
Wharfe & Daughters,funeral_directors,"3 Bridge End, Otley",+44 113 496 0456,,53.905,-1.69
Minster Funerals,funeral_directors,"8 Gate Row, York",,,53.96,-1.08
`;

export function writeDataFile(server, name, contents, folder = 'imports') {
  const file = join(server.settings.DATA_DIR, folder, name);
  mkdirSync(join(file, '..'), { recursive: true });
  writeFileSync(file, typeof contents === 'string' ? contents : JSON.stringify(contents));
  return file;
}
