// Zips a theme's source directory: npx tsx dev/tools/packTheme.ts dev/exampleTheme sunset-drive.zip
import { writeFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import { readDirectoryFiles } from './readDirectoryFiles';

const [sourceDirectory, outputPath] = process.argv.slice(2);
if (sourceDirectory === undefined || outputPath === undefined) {
  console.error('Usage: packTheme SOURCE_DIRECTORY OUTPUT.zip');
  process.exit(2);
}
writeFileSync(outputPath, zipSync(readDirectoryFiles(sourceDirectory)));
