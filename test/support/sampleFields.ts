import { specOf } from '@alcorte/domain/collections';
import { z } from 'zod';

const SAMPLE_STRINGS = ['sample', '2026-03-01', '2026-03', '-12.50', 'MXN', '1234'];

function buildSample(schema) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return buildSample(variants[0]);
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return schema.enum.at(-1);
  switch ([schema.type].flat()[0]) {
    case 'string':
      return SAMPLE_STRINGS.find((text) => new RegExp(schema.pattern ?? '').test(text));
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, value]) => [key, buildSample(value)]),
      );
    case 'array':
      return [];
    case 'boolean':
      return true;
    default:
      return 1;
  }
}

/** Returns a valid, non-null value for each of a collection's fields but `id`. */
export function buildSampleFields(collection) {
  const { id: _id, ...fields } = buildSample(z.toJSONSchema(specOf(collection).schema));
  return fields;
}
