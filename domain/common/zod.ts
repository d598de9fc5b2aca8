// ─── zod ─────────────────────────────────────────────────────────────────────
// The part of zod that the app uses, imported as `import * as z`. The package's own entry includes 60 locales, a schema
// compiler and JSON Schema converters, which metro.transformer.js leaves out of this module.

// @tree-shake
export {
  array,
  base64,
  base64url,
  boolean,
  custom,
  discriminatedUnion,
  email,
  enum,
  hex,
  int,
  lazy,
  literal,
  number,
  object,
  partialRecord,
  prettifyError,
  record,
  regexes,
  string,
  union,
  unknown,
  url,
  uuid,
  void,
} from 'zod';
export type { input, output, ZodString, ZodType } from 'zod';
