import fc from 'fast-check';
import { createQueryMatcher } from '@domain/search/matchesQuery';
import { buildSearchResult, getSearchableText, matchesFilters } from '@domain/search/searchResult';
import { buildTokenText } from '@domain/search/tokens';
import { createTeam } from '@dev/seed/team';
import { extractMessageContent } from '@functions/search/searchIndex';
import { backend } from '../support/functions';
import { createFileContent, indexConversation } from '../support/searchIndex';
import { listSearchPages } from '../support/searchRequests';

const SEED = 5;
const WORDS = [
  ...'a on ship shipping Friday varié VARIE Straße κόσμος constructor __proto__ 42 v1.2 don’t **bold** 🎉 ???'.split(
    ' ',
  ),
  ...'internationalization internationalized https://example.com/team/qwerty4 [plan](https://example.com/q3)'.split(
    ' ',
  ),
  ...'stand-up standup daily-stand-up stand up company companies person people C++ c INV4821 PR PRs -ship'.split(' '),
  ...'我家在上海东边 海上 𠮷野家 明日の会議は3時です พรุ่งนี้มีประชุม 주간회의록'.split(' '),
];

const wordArbitrary = fc.constantFrom(...WORDS);
const timeArbitrary = fc.nat(40).map((offset) => Date.UTC(2026, 0, 1) + offset);
const createTextArbitrary = (part, maxLength) => fc.array(part, { maxLength }).map((parts) => parts.join(' '));
const createLowFrequencyArbitrary = (arbitrary, defaultValue = null) =>
  fc.oneof({ arbitrary: fc.constant(defaultValue), weight: 4 }, arbitrary);
const fragmentArbitrary = fc
  .tuple(wordArbitrary, createLowFrequencyArbitrary(fc.nat(4), 0), fc.integer({ min: 1, max: 16 }))
  .map(([word, start, length]) => [...word].slice(start, start + length).join(''));
const phraseArbitrary = createTextArbitrary(wordArbitrary, 2).map((phrase) => `"${phrase}"`);

test('indexed search equals a brute-force scan with matchesQuery', async () => {
  const { ana, bo, workspaceId, general } = await createTeam(backend);
  const readableKeys = [general, await backend.createChannel(workspaceId, 'shared', ana, [bo], { isPublic: false })];
  const unreadableKey = await backend.createChannel(workspaceId, 'closed', ana, [], { isPublic: false });
  const authorArbitrary = fc.constantFrom(ana.userId, bo.userId);
  const seedArbitrary = fc
    .tuple(
      fc.record({ authorId: authorArbitrary, text: createTextArbitrary(wordArbitrary, 10), createdAt: timeArbitrary }),
      createLowFrequencyArbitrary(wordArbitrary.map((word) => createFileContent(`${word}.txt`))),
    )
    .map(([seed, fileContent]) => ({ ...seed, ...fileContent }));
  for (const [index, key] of [...readableKeys, unreadableKey].entries()) {
    await backend.insertMessages(key, fc.sample(seedArbitrary, { seed: SEED + index, numRuns: 40 }));
    await indexConversation(backend, key);
  }
  const readableResults = (await Promise.all(readableKeys.map((key) => backend.listMessages(key))))
    .flat()
    .filter(({ text, attachments }) => text !== '' || attachments.length > 0)
    .map((message) =>
      buildSearchResult(
        message,
        extractMessageContent(message, () => undefined),
      ),
    )
    .sort((left, right) => right.createdAt - left.createdAt);

  const criteriaArbitrary = fc.record({
    query: createTextArbitrary(fc.oneof(wordArbitrary, fragmentArbitrary, phraseArbitrary), 2),
    conversationId: createLowFrequencyArbitrary(
      fc.constantFrom(...readableKeys.map(({ conversationId }) => conversationId)),
    ),
    authorId: createLowFrequencyArbitrary(authorArbitrary),
    startTime: createLowFrequencyArbitrary(timeArbitrary),
    endTime: createLowFrequencyArbitrary(timeArbitrary),
    hasFile: createLowFrequencyArbitrary(fc.constant(true), false),
  });
  let matchingQueryCount = 0;
  await fc.assert(
    fc.asyncProperty(criteriaArbitrary, async (criteria) => {
      const getMatchKind = createQueryMatcher(criteria.query);
      const expectedResults = ['whole', 'partial'].flatMap((matchKind) =>
        readableResults.filter(
          (result) =>
            matchesFilters(result, criteria) && getMatchKind(buildTokenText(getSearchableText(result))) === matchKind,
        ),
      );
      const results = (await listSearchPages(bo, { ...criteria, workspaceId, resultType: 'message' })).flat();
      expect(results.map(({ createdAt }) => createdAt)).toEqual(expectedResults.map(({ createdAt }) => createdAt));
      expect(new Set(results)).toEqual(new Set(expectedResults));
      if (criteria.query !== '' && results.length > 0) matchingQueryCount += 1;
    }),
    { seed: SEED, numRuns: 120 },
  );
  expect(matchingQueryCount).toBeGreaterThan(20);
});
