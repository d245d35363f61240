import { customNameSchema, deviceEditsSchema } from './edits';

const noteSchema = deviceEditsSchema.shape.note;

it('trims a name before it checks the length', () => {
  expect(customNameSchema.parse(`  ${'a'.repeat(40)}\n`)).toBe('a'.repeat(40));
});

it('rejects a name of 41 characters', () => {
  expect(customNameSchema.safeParse('a'.repeat(41)).success).toBe(false);
});

it.each(['📺', 'e\u0301'])('counts %p as one character', (character) => {
  expect(customNameSchema.safeParse(character.repeat(40)).success).toBe(true);
});

it('replaces a pasted line break in a name with a space', () => {
  expect(customNameSchema.parse('Living room\r\nTV')).toBe('Living room TV');
});

it('normalizes the line endings of a note', () => {
  expect(noteSchema.parse('Upstairs\r\nStudy')).toBe('Upstairs\nStudy');
});

it.each([
  [1000, true],
  [1001, false],
])('validates a note of %i characters: %s', (length, expected) => {
  expect(noteSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});
