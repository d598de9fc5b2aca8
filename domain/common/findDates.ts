// ─── findDates ───────────────────────────────────────────────────────────────
// Parses dates from English text, such as "by Monday" or "in 2 hours". Its library is large, so import it lazily.

import { Chrono, configuration } from 'chrono-node/en';

const PREPOSITION_PATTERN = /(?:\b(?:due|by|on|at|before|until|for)\s+)+$/i;

export interface DateMatch {
  /** In the device's time zone. Without `hasTimeOfDay`, only its date is meaningful. */
  time: number;
  hasTimeOfDay: boolean;
  /** The date's words, with the preposition before them. */
  expression: string;
  /** The text without `expression`. */
  remainingText: string;
}

function isDayBeforeMonth(): boolean {
  const types = new Intl.DateTimeFormat().formatToParts(0).map(({ type }) => type);
  return types.indexOf('day') < types.indexOf('month');
}

/**
 * Each date in `text`, in order. An ambiguous one resolves to after `referenceTime`, and "3/4" follows the device's
 * locale.
 */
export function findDates(text: string, referenceTime: number): DateMatch[] {
  const parser = new Chrono(configuration.createCasualConfiguration(isDayBeforeMonth()));
  return parser.parse(text, new Date(referenceTime), { forwardDate: true }).map((result) => {
    const prefix = text.slice(0, result.index).replace(PREPOSITION_PATTERN, '');
    const endIndex = result.index + result.text.length;
    return {
      time: result.date().getTime(),
      hasTimeOfDay: result.start.isCertain('hour'),
      expression: text.slice(prefix.length, endIndex),
      remainingText: `${prefix.trimEnd()}${text.slice(endIndex)}`.trim(),
    };
  });
}
