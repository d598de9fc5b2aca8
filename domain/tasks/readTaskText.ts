// ─── readTaskText ────────────────────────────────────────────────────────────
// Parses the owner and the due date from a text such as "@Bo send the list by Monday".

import { convertToCalendarDate } from '../common/calendarDates';
import type { DateMatch } from '../common/findDates';
import { foldText } from '../common/text';
import { findOwnerReference } from './ownerReference';
import { MAX_DUE_YEAR } from './task';

const DEADLINE_PATTERN = /^(?:due|by|before|until)\b/i;
/** The parser also matches durations and "now", which are not due dates. */
const NON_DATE_PATTERN = /^(?:\w+ )?now$|\b(?:second|minute|hour)s?$|^for (?:\d+|an?|one|two|three) /i;

interface Person {
  userId: string;
  displayName: string;
}

export interface TaskTextContext {
  /** The time at which the text was written. */
  referenceTime: number;
  /** The user that "I will" refers to. */
  authorId: string | null;
  /** They take precedence over other people of the same name. */
  preferredIds: readonly string[];
}

export interface TaskTextFields {
  /** Null unless the text names exactly one person. */
  ownerId: string | null;
  dueAt: number | null;
  /** The text without the date, and without the owner at its start. */
  title: string;
}

/** The people whose full name starts `text`, else whose first name is `word`, else, for a mention, starts with it. */
function listNamedPeople(people: Person[], text: string, word: string, isMention: boolean): Person[] {
  const tests = [
    (name: string) => name.includes(' ') && foldText(text).startsWith(name),
    (name: string) => name.split(' ')[0] === foldText(word),
    (name: string) => isMention && name.startsWith(foldText(word)),
  ];
  const matches = tests.map((isMatch) => people.filter(({ displayName }) => isMatch(foldText(displayName))));
  return matches.find(({ length }) => length > 0) ?? [];
}

function readOwner(text: string, people: Person[], context: TaskTextContext): Omit<TaskTextFields, 'dueAt'> {
  const reference = findOwnerReference(text);
  if (!reference) return { ownerId: null, title: text };
  const { word, index, isMention } = reference;
  const nameText = text.slice(index);
  const namedPeople = listNamedPeople(people, nameText, word, isMention);
  const preferredPeople = namedPeople.filter(({ userId }) => context.preferredIds.includes(userId));
  const [person, sameNamePerson] = preferredPeople.length > 0 ? preferredPeople : namedPeople;
  const ownerId = word === 'I' && !isMention ? context.authorId : sameNamePerson ? null : (person?.userId ?? null);
  if (ownerId === null || index > 1) return { ownerId, title: text };
  const hasFullName = person !== undefined && foldText(nameText).startsWith(foldText(person.displayName));
  const action = nameText
    .slice(hasFullName ? person.displayName.length : word.length)
    .replace(/^(?:['’]ll\b|[\s,:]*(?:(?:will|should|needs to|is going to|to|can you|could you|please)\s+)*)\s*/i, '');
  return { ownerId, title: action.charAt(0).toUpperCase() + action.slice(1) };
}

/** `findDates` is a parameter, so that its library stays in a lazy chunk of its own. */
export function readTaskText(
  text: string,
  people: Person[],
  context: TaskTextContext,
  findDates: (text: string, referenceTime: number) => DateMatch[],
): TaskTextFields {
  const { ownerId, title } = readOwner(text, people, context);
  const dates = findDates(title, context.referenceTime).filter(
    ({ time, expression }) =>
      !NON_DATE_PATTERN.test(expression) &&
      convertToCalendarDate(time) >= convertToCalendarDate(context.referenceTime) &&
      new Date(time).getFullYear() <= MAX_DUE_YEAR,
  );
  const date = dates.find(({ expression }) => DEADLINE_PATTERN.test(expression)) ?? dates[0];
  const shortTitle = (date?.remainingText ?? title).replace(/[\s,?.]+$/, '');
  return { ownerId, dueAt: date ? convertToCalendarDate(date.time) : null, title: shortTitle || text };
}
