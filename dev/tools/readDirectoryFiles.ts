import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The content of every file below `directory`, by its relative path with `/` separators. */
export function readDirectoryFiles(directory: string): Record<string, Uint8Array> {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(relativePath => statSync(path.join(directory, relativePath)).isFile())
      .map(relativePath => [
        relativePath.replaceAll(path.sep, '/'),
        new Uint8Array(readFileSync(path.join(directory, relativePath))),
      ]),
  );
}
