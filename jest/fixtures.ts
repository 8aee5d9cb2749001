import {randomUUID} from 'node:crypto';
import type {OpenAPIV3_1} from 'openapi-types';
import openApiDocument from '../server/openapi.json';
import type {Account, Business} from '../src/services/generatedApi';

type Schema = OpenAPIV3_1.SchemaObject & {$ref?: string; nullable?: boolean};
type SchemaName = keyof typeof openApiDocument.components.schemas;

const STRING_DEFAULTS: Record<string, string> = {
  date: '2026-03-02',
  'date-time': '2026-03-02T09:00:00.000Z',
  currency: 'GBP',
  timeZone: 'Europe/London',
  email: 'chef@copperpot.example',
};

function getSchema(name: string): Schema {
  return openApiDocument.components.schemas[name as SchemaName] as Schema;
}

function createString(schema: Schema, propertyName: string): string {
  if (schema.format === 'uuid') return randomUUID();
  const isDecimal =
    schema.format === 'decimal' || (schema.pattern !== undefined && new RegExp(schema.pattern).test('0'));
  return (
    STRING_DEFAULTS[schema.format ?? ''] ?? STRING_DEFAULTS[propertyName] ?? (isDecimal ? '0' : propertyName)
  );
}

/** The smallest value that fits a schema: null where allowed, empty arrays, zeros and the first enum value. */
export function createEmptyValue(schema: Schema, propertyName = ''): unknown {
  if (schema.nullable) return null;
  if (schema.$ref) return createEmptyValue(getSchema(schema.$ref.replace(/.*\//, '')), propertyName);
  const alternatives = (schema.anyOf ?? schema.oneOf) as Schema[] | undefined;
  if (alternatives) {
    const values = alternatives.map(alternative => createEmptyValue(alternative, propertyName));
    return values.includes(null) ? null : values[0];
  }
  if (schema.allOf) {
    const values = schema.allOf.map(part => createEmptyValue(part as Schema, propertyName));
    return values.includes(null) ? null : Object.assign({}, ...values);
  }
  const types = [schema.type].flat();
  if (schema.enum) return schema.enum[0];
  if (types.includes('string')) return createString(schema, propertyName);
  if (types.includes('array')) return [];
  if (types.includes('boolean')) return false;
  if (types.includes('integer') || types.includes('number')) return propertyName === 'version' ? 1 : 0;
  return Object.fromEntries(
    (schema.required ?? []).map(name => [name, createEmptyValue(schema.properties?.[name] as Schema, name)]),
  );
}

/** A record of the named OpenAPI schema: `createFixture<Supplier>('Supplier', {name: 'Dale Dairy'})`. */
export function createFixture<Value>(schemaName: SchemaName, fields: Partial<Value> = {}): Value {
  return {...(createEmptyValue(getSchema(schemaName)) as Value), ...fields};
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return {items, nextCursor};
}

export function createBusiness(fields: Partial<Business> = {}): Business {
  return createFixture<Business>('Business', {name: 'The Copper Pot', role: 'owner', ...fields});
}

export function createAccount(fields: Partial<Account> = {}): Account {
  return createFixture<Account>('Account', {businesses: [createBusiness()], ...fields});
}

export function createTokens(userId: string, {expiresInSeconds = 900} = {}) {
  const claims = {sub: userId, exp: Math.floor(Date.now() / 1000) + expiresInSeconds, jti: randomUUID()};
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {accessToken: `header.${payload}.signature`, refreshToken: randomUUID()};
}
