import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

/** Workers and their data, which browsers must fetch as files of their own. */
const LIBRARIES = [
  { name: 'maplibre-gl', folder: 'maplibre', files: ['dist/maplibre-gl-worker.mjs', 'dist/maplibre-gl.css'] },
  {
    name: 'pdfjs-dist',
    folder: 'pdfjs',
    files: [
      'legacy/build/pdf.min.mjs',
      'legacy/build/pdf.worker.min.mjs',
      'wasm',
      'standard_fonts',
      'cmaps',
      'iccs',
    ],
  },
];

export function copyVendorFiles(webRoot: string): void {
  for (const { name, folder, files } of LIBRARIES) {
    const source = join(createRequire(import.meta.url).resolve(`${name}/package.json`), '..');
    for (const file of files)
      cpSync(join(source, file), join(webRoot, 'vendor', folder, basename(file)), { recursive: true });
  }
}
