import * as v from 'valibot';

export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 2000;
const MAX_TAG_NAME_LENGTH = 30;

/** Counts code points, so an emoji outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => countCharacters(text) <= maxLength,
      `Use at most ${maxLength.toLocaleString('en-US')} characters`,
    ),
  );
}

export const NameSchema = v.pipe(
  createTextSchema(MAX_NAME_LENGTH),
  v.nonEmpty('Enter a name'),
);

export const TagNameSchema = v.pipe(
  createTextSchema(MAX_TAG_NAME_LENGTH),
  v.nonEmpty('Enter a name'),
);

export const PracticeTextSchema = v.pipe(
  createTextSchema(MAX_TEXT_LENGTH),
  v.nonEmpty('Enter the text you want to practice'),
);

export const TopicInputSchema = v.object({
  title: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('Enter a title')),
  text: PracticeTextSchema,
  ipa: createTextSchema(MAX_TEXT_LENGTH),
  tagIds: v.array(v.string()),
});

export type TopicInput = v.InferInput<typeof TopicInputSchema>;

/** Returns the message of the first rule that `text` breaks, or null. */
export function findInputError(
  schema: v.GenericSchema<string>,
  text: string,
): string | null {
  return v.safeParse(schema, text).issues?.[0].message ?? null;
}
