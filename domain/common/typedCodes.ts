// ─── typedCodes ──────────────────────────────────────────────────────────────
// Random codes that people read and type: their alphabet, display form and normalization.

/** Crockford's Base32, which omits the letters that are mistaken for digits. */
export const TYPED_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Removes separators and letter case, and maps the look-alike letters to digits. */
export function normalizeTypedCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function createTypedCodePattern(length: number): RegExp {
  return new RegExp(`^[${TYPED_CODE_ALPHABET}]{${length}}$`);
}

export function formatTypedCode(code: string): string {
  return `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
}
