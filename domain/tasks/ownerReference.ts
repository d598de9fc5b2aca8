// ─── ownerReference ──────────────────────────────────────────────────────────
// Finds the reference to a task's owner in a text: "@Bo", "Bo will…", "Bo Kim to…" or "I’ll…".

const MENTION_PATTERN = /(?<![\p{L}\p{N}])@(?!(?:channel|here|everyone)\b)(\p{L}[\p{L}\p{M}\p{N}-]*)/u;
const SUBJECT_PATTERN =
  /^(\p{L}[\p{L}\p{M}-]*)(?:['’]ll|(?: \p{Lu}[\p{L}\p{M}'’-]*)? (?:will|to|should|needs to|is going to)) \S/u;

interface OwnerReference {
  /** The first word of the name, which starts at `index`. */
  word: string;
  index: number;
  isMention: boolean;
}

export function findOwnerReference(text: string): OwnerReference | null {
  const mention = MENTION_PATTERN.exec(text);
  if (mention?.[1]) return { word: mention[1], index: mention.index + 1, isMention: true };
  const word = SUBJECT_PATTERN.exec(text)?.[1];
  return word === undefined ? null : { word, index: 0, isMention: false };
}
