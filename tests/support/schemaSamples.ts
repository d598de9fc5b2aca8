// ─── schemaSamples ───────────────────────────────────────────────────────────
// Derives a valid input, and invalid variants of it, from a request schema.

import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

const OVERSIZED_TEXT = 'a'.repeat(5_000_000);
const OVERSIZED_LIST_LENGTH = 20_000;

const SAMPLE_URL = 'https://example.com/';
const LEAF_CANDIDATES = [
  'sample',
  'ABCDE12345',
  '123456',
  'DELETE',
  '👍',
  'example.com',
  'ana@example.com',
  SAMPLE_URL,
  'text/plain',
  '2030-01-01',
  'a'.repeat(43),
  'a'.repeat(64),
  'a'.repeat(32),
  '/9j/AAAA',
  '00000000-0000-4000-8000-000000000000',
  'UTC',
  'source:line',
  1,
  1000,
  Date.UTC(2030, 0),
  true,
  null,
];

export function createSample(schema: z.ZodType): unknown {
  const { def } = schema;
  // An object's refinement can require that such a field is a URL.
  if (def.type === 'object')
    return mapValues(def.shape, (field, name) => (name === 'metadataUrl' ? SAMPLE_URL : createSample(field)));
  if (def.type === 'array') {
    const sample = [createSample(def.element)];
    // A list of texts can need a second, different one.
    return def.element.def.type !== 'string' || schema.safeParse(sample).success ? sample : [...sample, 'other'];
  }
  if (def.type === 'union') return createSample(def.options[0]);
  if (def.type === 'literal') return def.values[0];
  if (def.type === 'enum') return Object.values(def.entries)[0];
  if (def.innerType) return createSample(def.innerType);
  return LEAF_CANDIDATES.find((candidate) => schema.safeParse(candidate).success);
}

/** Returns `[description, input]` pairs, each with one part of `sample` of the wrong type or oversized. */
export function listInvalidVariants(sample: unknown, path = 'request'): [string, unknown][] {
  if (Array.isArray(sample)) {
    return [
      [`${path} is text`, 'text'],
      [`${path} is oversized`, Array(OVERSIZED_LIST_LENGTH).fill(sample[0])],
      ...listInvalidVariants(sample[0], `${path}[0]`).map(([description, item]) => [description, [item]]),
    ];
  }
  const variants = [[`${path} is a list`, [[]]]];
  if (typeof sample === 'string') variants.push([`${path} is oversized`, OVERSIZED_TEXT]);
  if (typeof sample === 'object' && sample !== null) {
    for (const [key, value] of Object.entries(sample)) {
      variants.push(
        ...listInvalidVariants(value, `${path}.${key}`).map(([description, variant]) => [
          description,
          { ...sample, [key]: variant },
        ]),
      );
    }
  }
  return variants;
}
