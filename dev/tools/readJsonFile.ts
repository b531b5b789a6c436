import { readFile } from 'node:fs/promises';
import { getErrorMessage } from '../../src/utils/getErrorMessage';

/** Accepts a byte order mark. A syntax error names `path` and starts with `syntaxErrorTitle`. */
export async function readJsonFile(path: string, syntaxErrorTitle = 'Invalid JSON'): Promise<unknown> {
  const text = await readFile(path, 'utf8');
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`${path}: ${syntaxErrorTitle} (${getErrorMessage(error)})`, { cause: error });
  }
}
