// Usage: npm run generate:samples -- OUTPUT_DIRECTORY
import {writeSamplePhotos} from './writeSamplePhotos.ts';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('expected the argument OUTPUT_DIRECTORY');

// The en-CA locale formats the local date as YYYY-MM-DD.
const filePaths = await writeSamplePhotos(outputDirectory, new Date().toLocaleDateString('en-CA'));
console.log(filePaths.join('\n'));
