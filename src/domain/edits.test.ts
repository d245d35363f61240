import { countCharacters, customNameSchema, deviceEditsSchema } from './edits';

const noteSchema = deviceEditsSchema.shape.note;

it('trims a name before it checks the length', () => {
  expect(customNameSchema.parse(`  ${'a'.repeat(40)}\n`)).toBe('a'.repeat(40));
});

it('rejects a name of 41 characters', () => {
  expect(customNameSchema.safeParse('a'.repeat(41)).success).toBe(false);
});

it.each(['📺', 'e\u0301', '🖨️', '👍🏽', '🇩🇪', '1️⃣', '👨‍👩‍👧‍👦'])(
  'counts %p as one character',
  (character) => {
    expect(customNameSchema.safeParse(character.repeat(40)).success).toBe(true);
  },
);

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

it.each(['\u200d', '\ufe0f', '\u0301'])('rejects a name padded with 2,000 of %j', (character) => {
  expect(customNameSchema.safeParse(`a${character.repeat(2000)}`).success).toBe(false);
});

it.each([
  ['Den\u0000 TV', 'Den TV'],
  ['Den\tTV', 'Den TV'],
  ['Den\u2028TV', 'Den TV'],
  ['Den \ud83d', 'Den'],
  ['Den\udcfa 📺', 'Den 📺'],
  ['\u202eDen', 'Den'],
  ['\u200b\u200f ', ''],
  ['تلفاز\u200c الصالة', 'تلفاز\u200c الصالة'],
])('stores the name %j as %j', (text, expected) => {
  expect(customNameSchema.parse(text)).toBe(expected);
});

it('counts a pasted CRLF as the one character that is stored', () => {
  expect(countCharacters('a\r\nb')).toBe(3);
});
