import {generateEndpoints} from '@rtk-query/codegen-openapi';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import type {OpenAPIV3} from 'openapi-types';

const SCHEMA_FILE = 'server/openapi.json';
const ADAPTED_SCHEMA_FILE = 'build/openapi.app.json';
const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

/** Gives every operation the same argument names: `businessId` for X-Business-Id, and `body` for JSON. */
function adaptOperation(operation: OpenAPIV3.OperationObject): void {
  for (const parameter of operation.parameters ?? []) {
    if ('name' in parameter && parameter.name.toLowerCase() === 'x-business-id')
      parameter.name = 'businessId';
  }
  const {requestBody} = operation;
  if (requestBody === undefined || !('content' in requestBody)) return;
  const schema = requestBody.content['application/json']?.schema;
  // The generator names the argument after a referenced schema, and `body` after any other.
  if (schema !== undefined) requestBody.content = {'application/json': {schema: {allOf: [schema]}}};
}

/** The generator reads the `{nullable: true}` branch of a union as `unknown`, so the flag moves to the union. */
function adaptNullableUnion(_key: string, value: OpenAPIV3.SchemaObject | null): unknown {
  const branches = value?.anyOf?.filter(branch => JSON.stringify(branch) !== '{"nullable":true}');
  return branches?.length === value?.anyOf?.length ? value : {...value, anyOf: branches, nullable: true};
}

async function generateApi(): Promise<void> {
  const document: OpenAPIV3.Document = JSON.parse(await readFile(SCHEMA_FILE, 'utf8'), adaptNullableUnion);
  Object.values(document.paths)
    .flatMap(pathItem => HTTP_METHODS.flatMap(method => pathItem?.[method] ?? []))
    .forEach(adaptOperation);
  await mkdir('build', {recursive: true});
  await writeFile(ADAPTED_SCHEMA_FILE, JSON.stringify(document));

  await generateEndpoints({
    schemaFile: ADAPTED_SCHEMA_FILE,
    apiFile: './src/services/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: './src/services/generatedApi.ts',
    exportName: 'generatedApi',
    useUnknown: true,
    prettierConfigFile: './.prettierrc.js',
    // The write queue adds this header.
    endpointOverrides: [{pattern: /.*/, parameterFilter: name => name.toLowerCase() !== 'idempotency-key'}],
  });
}

generateApi().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
