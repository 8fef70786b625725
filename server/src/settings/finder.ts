import * as z from 'zod';

export const finderSettings = {
  /** The directory files that come with a deployment. Unless set, `directory` in DATA_DIR. */
  DIRECTORY_DIR: z.string().optional(),
  MAP_STYLE_URL: z.url().default('https://tiles.openfreemap.org/styles/positron'),
  /** Unless set, the dark theme uses the same map. */
  MAP_DARK_STYLE_URL: z.url().optional(),
};
