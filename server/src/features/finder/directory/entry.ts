/** A row of a directory file, before it is judged. */
export interface Entry {
  /** Where it is in the file, such as "row 12". */
  at: string;
  name: string;
  category: string;
  address: string;
  phone: string;
  lat: number;
  lon: number;
  /** How sure its source is that it exists, from 0 to 1. */
  confidence: number;
}

export interface DirectoryFile {
  credit: string;
  entries: Entry[];
}

export const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)';
