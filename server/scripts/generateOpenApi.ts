import {writeFile} from 'node:fs/promises';
import {createOpenApiDocument} from '../src/http/openApi.ts';
import {routes} from '../src/routes.ts';

const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
