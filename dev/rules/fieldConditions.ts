import type { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type SchemaOrBoolean = JsonSchema | boolean;

/** The limit for a string, list or map whose schema sets none. */
const DEFAULT_MAX_SIZE = 2500;

/** zod counts a string's code points, and `size()` counts its UTF-16 units. */
const MAX_UNITS_PER_CODE_POINT = 2;

const RULE_TYPES: Record<string, string> = { boolean: 'bool', integer: 'int', number: 'number' };

export function formatLiteral(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(formatLiteral).join(', ')}]`;
  return typeof value === 'string' ? `'${value.replace(/[\\']/g, '\\$&')}'` : String(value);
}

function listStringConditions(path: string, { pattern, minLength, maxLength }: JsonSchema) {
  return [
    `${path} is string`,
    pattern !== undefined && `${path}.matches(${formatLiteral(pattern)})`,
    minLength !== undefined && `${path}.size() >= ${minLength}`,
    (pattern === undefined || maxLength !== undefined) &&
      `${path}.size() <= ${(maxLength ?? DEFAULT_MAX_SIZE) * MAX_UNITS_PER_CODE_POINT}`,
  ];
}

function listMapConditions(path: string, { properties, required = [] }: JsonSchema) {
  if (!properties) return [`${path} is map`, `${path}.size() <= ${DEFAULT_MAX_SIZE}`];
  const propertyConditions = Object.entries(properties).map(([key, schema]) => {
    const condition = buildFieldCondition(`${path}.${key}`, schema);
    return required.includes(key) ? condition : `(!('${key}' in ${path}) || ${condition})`;
  });
  return [
    `${path}.keys().hasOnly(${formatLiteral(Object.keys(properties))})`,
    ...propertyConditions,
  ];
}

function listConditions(path: string, schema: JsonSchema): (string | false)[] {
  if (schema.const !== undefined) return [`${path} == ${formatLiteral(schema.const)}`];
  if (schema.enum) return [`${path} in ${formatLiteral(schema.enum)}`];
  switch (schema.type) {
    case 'null':
      return [`${path} == null`];
    case 'string':
      return listStringConditions(path, schema);
    case 'object':
      return listMapConditions(path, schema);
    // The rules language has no loops, so a list's elements are validated only by its readers.
    case 'array':
      return [`${path} is list`, `${path}.size() <= ${schema.maxItems ?? DEFAULT_MAX_SIZE}`];
    case 'boolean':
    case 'integer':
    case 'number':
      return [
        `${path} is ${RULE_TYPES[schema.type]}`,
        schema.minimum !== undefined && `${path} >= ${schema.minimum}`,
        schema.maximum !== undefined && `${path} <= ${schema.maximum}`,
      ];
    default:
      throw new Error(`${path} has an unsupported schema: ${JSON.stringify(schema)}`);
  }
}

/** Translates a JSON Schema into a rules expression on the value at `path`. */
export function buildFieldCondition(path: string, schema: SchemaOrBoolean): string {
  if (typeof schema === 'boolean') return String(schema);
  const variants = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);
  if (variants) {
    // Null comes first, since a method call on it is an error rather than false.
    const conditions = variants.map((variant) => buildFieldCondition(path, variant));
    return `(${conditions.reverse().join(' || ')})`;
  }
  return listConditions(path, schema).filter(Boolean).join(' && ');
}
