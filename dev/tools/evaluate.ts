import { getErrorMessage } from '../../src/utils/getErrorMessage';
import { loadSkia } from '../fakes/loadSkia';
import { evaluateCases } from './evaluateCases';
import { readJsonFile } from './readJsonFile';

async function evaluateInputFile(): Promise<void> {
  const [inputPath, ...otherArguments] = process.argv.slice(2);
  if (inputPath === undefined || otherArguments.length > 0) {
    throw new Error('Usage: npm run -s evaluate -- INPUT.json');
  }
  console.log(JSON.stringify(await evaluateCases(await readJsonFile(inputPath), await loadSkia())));
}

evaluateInputFile().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
