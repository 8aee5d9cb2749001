// Usage: npm run generate:corpus -- OUTPUT_DIRECTORY [--seed 1] [--count 30] [--photo-probability 0.3]
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {createCase} from './createCase.ts';

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {seed: {type: 'string'}, count: {type: 'string'}, 'photo-probability': {type: 'string'}},
});
const options = z
  .object({
    outputDirectory: z.string(),
    seed: z.coerce.number().int().default(1),
    count: z.coerce.number().int().positive().default(30),
    'photo-probability': z.coerce.number().min(0).max(1).default(0.3),
  })
  .parse({...values, outputDirectory: positionals[0]});

for (let seed = options.seed; seed < options.seed + options.count; seed++) {
  const {id, contentsByFileName, expected} = await createCase(seed, options['photo-probability']);
  const caseDirectory = path.join(options.outputDirectory, id);
  await mkdir(caseDirectory, {recursive: true});
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    await writeFile(path.join(caseDirectory, fileName), content);
  }
  await writeFile(path.join(caseDirectory, 'expected.json'), JSON.stringify(expected, null, 2));
  console.log(caseDirectory);
}
