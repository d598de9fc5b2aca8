import { setFlagsFromString } from 'node:v8';
import { callableContracts } from '@domain/callables';
import { createSample, listInvalidVariants } from '../../tests/support/schemaSamples';

// V8 stops optimizing regular expressions in a process that has compiled many. An unoptimized quantifier throws a
// RangeError on megabytes of text, so a schema must reject such text by its length before it applies a pattern.
beforeAll(() => setFlagsFromString('--no-regexp-optimization'));
afterAll(() => setFlagsFromString('--regexp-optimization'));

test('no request schema throws on oversized input', () => {
  const failures = Object.entries(callableContracts).flatMap(([name, { request }]) =>
    listInvalidVariants(createSample(request)).flatMap(([description, input]) => {
      try {
        request.safeParse(input);
        return [];
      } catch (error) {
        return [`${name}: ${description}: ${error.message}`];
      }
    }),
  );
  expect(failures).toEqual([]);
});
