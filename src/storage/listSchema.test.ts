import fc from 'fast-check';
import * as v from 'valibot';
import { createListSchema } from './listSchema';

const RecordSchema = v.object({
  count: v.number(),
  name: v.nullable(v.string()),
});
const ListSchema = createListSchema(RecordSchema);

test('accepts exactly what an array of the record schema accepts', () => {
  const field = fc.constantFrom(1, 'a', null, []);
  const record = fc.oneof(
    { weight: 4, arbitrary: fc.constant({ count: 1, name: null }) },
    fc.record({ count: field, name: field }, { requiredKeys: [] }),
    field,
  );
  fc.assert(
    fc.property(fc.oneof(fc.array(record, { maxLength: 4 }), record), input => {
      expect(v.is(ListSchema, input)).toBe(v.is(v.array(RecordSchema), input));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('names the invalid field', () => {
  expect(() => v.parse(ListSchema, [{ count: 1, name: 2 }])).toThrow('"name"');
});
