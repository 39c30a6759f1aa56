import { z } from 'zod';
import { FIELDS_SCHEMAS, RECORD_TYPES } from '@/domain/records/recordTypes';
import openApiDocument from '../../../server/openapi.json';

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  [keyword: string]: unknown;
}

// Patterns are left out: the two regular expression dialects spell them differently.
const COMPARED_KEYWORDS = [
  'type',
  'enum',
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
];

const serverSchemas: Record<string, JsonSchema> = openApiDocument.components.schemas;

function getServerSchema(name: string): JsonSchema {
  return serverSchemas[name] ?? {};
}

function extractConstraints(schema: JsonSchema): unknown {
  if (schema.$ref) {
    return extractConstraints(getServerSchema(schema.$ref.replace('#/components/schemas/', '')));
  }
  return {
    ...Object.fromEntries(COMPARED_KEYWORDS.map(keyword => [keyword, schema[keyword]])),
    minLength: schema.minLength ?? 0,
    anyOf: schema.anyOf?.map(extractConstraints),
    items: schema.items && extractConstraints(schema.items),
    properties: Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        extractConstraints(field),
      ]),
    ),
  };
}

// The server drops a field that it does not know, so a difference here loses data in sync.
it.each(RECORD_TYPES)('declares the fields of %s as the server does', type => {
  const appSchema = z.toJSONSchema(FIELDS_SCHEMAS[type]) as JsonSchema;
  const serverSchema = getServerSchema(`${type.charAt(0).toUpperCase()}${type.slice(1)}Fields`);

  expect(extractConstraints(serverSchema)).toEqual(extractConstraints(appSchema));
});
