import { createEmptyNotes } from '../../notes/meetingNotes';
import { assignLineIds } from '../../notes/noteLines';
import { listReviewSuggestions } from '../reviewSuggestions';

function listSuggestions(lines, { summary = null, tasks = [] } = {}) {
  const body = lines.join('\n');
  const section = { id: 'ana', body, lineIds: assignLineIds([], body, 1) };
  return listReviewSuggestions([section], { ...createEmptyNotes('c1'), summary }, { tasks, decisions: [] }).map(
    ({ kind, text, isExplicit }) => `${kind}${isExplicit ? '' : '?'}: ${text}`,
  );
}

test('finds labelled lines, checkboxes, mentions and promises', () => {
  const lines = [
    'Decided: we ship on Friday',
    '- We agreed to drop the video',
    '- [ ] Book a room',
    '- [x] Bo will order lunch',
    'TODO update the page',
    '@Bo send the list',
    'Dee will brief the press',
    'The last fix is in review',
    'Decision-making was slow',
  ];
  expect(listSuggestions(lines)).toEqual([
    'decision: We ship on Friday',
    'decision: Drop the video',
    'task: Book a room',
    'task: update the page',
    'task: @Bo send the list',
    'task?: Dee will brief the press',
  ]);
});

test('a heading applies to its list', () => {
  const lines = ['Decisions:', '- Oslo', '## Action items', '1. Sign', '2. Pay', 'A good call', 'Risks:', '- Weather'];
  expect(listSuggestions(lines)).toEqual(['decision: Oslo', 'task: Sign', 'task: Pay']);
});

test('the summary adds only what the notes lack, and a linked line is not offered again', () => {
  const summary = { overview: '', decisions: ['We ship on Friday.'], actionItems: ['Book a room', 'Pay the invoice'] };
  expect(
    listSuggestions(['Decided: we ship on Friday', 'To do: Book a room'], {
      summary,
      tasks: [{ sourceLineId: 'ana:1-1' }],
    }),
  ).toEqual(['decision: We ship on Friday', 'task: Pay the invoice']);
});
