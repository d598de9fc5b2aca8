import { buildTaskTitle, taskTitleSchema } from '../tasks/taskTitle';

test.each(['a', '😀', '👨‍👩‍👧‍👦', '🇳🇿', '👍🏽', 'e\u0301', 'น้ำ'])('%s is one character of a title', (character) => {
  const title = buildTaskTitle(character.repeat(201));
  expect(title).toBe(character.repeat(200));
  expect(taskTitleSchema.safeParse(title).success).toBe(true);
  expect(taskTitleSchema.safeParse(title + character).success).toBe(false);
});

test('a title is one line with a visible character', () => {
  expect(buildTaskTitle('  Book\n\nthe room ')).toBe('Book the room');
  expect(['', ' \n', '\u200b'].filter((title) => taskTitleSchema.safeParse(title).success)).toEqual([]);
});
