import * as v from 'valibot';

/**
 * Accepts what `v.array(recordSchema)` accepts, but validates each distinct
 * value of a field once. Most fields repeat, so a long list loads faster.
 */
export function createListSchema<
  Schema extends v.ObjectSchema<v.ObjectEntries, undefined>,
>(recordSchema: Schema): v.GenericSchema<v.InferOutput<Schema>[]> {
  const fields = Object.entries(recordSchema.entries).map(([name, schema]) => ({
    name,
    valuesSchema: v.array(schema),
  }));

  function findInvalidField(records: unknown): string | undefined {
    if (!Array.isArray(records)) {
      return 'length';
    }
    return fields.find(({ name, valuesSchema }) => {
      const values = new Set(records.map(record => record?.[name]));
      return !v.is(valuesSchema, [...values]);
    })?.name;
  }

  return v.custom(
    input => findInvalidField(input) === undefined,
    ({ input }) => `Invalid field "${findInvalidField(input)}" in the list`,
  );
}
