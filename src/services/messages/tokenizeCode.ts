// ─── tokenizeCode ────────────────────────────────────────────────────────────
// Splits code into runs by the colour that each gets. It imports Prism's grammars, so it must be loaded lazily.

import type { RootContent } from 'hast';
import { refractor } from 'refractor';
import docker from 'refractor/docker';
import graphql from 'refractor/graphql';
import hcl from 'refractor/hcl';
import powershell from 'refractor/powershell';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import type { SyntaxCategory } from '@/theme/palettes';

export interface CodeToken {
  text: string;
  category: SyntaxCategory | null;
}

for (const grammar of [docker, graphql, hcl, powershell, toml, tsx]) refractor.register(grammar);
refractor.alias({
  bash: ['zsh', 'console'],
  cpp: 'c++',
  csharp: 'c#',
  go: 'golang',
  hcl: 'terraform',
  json: ['json5', 'jsonc'],
  markup: 'vue',
  objectivec: 'objective-c',
  powershell: 'ps1',
  rust: 'rs',
});

const TOKEN_TYPES: [SyntaxCategory, string[]][] = [
  ['comment', ['comment', 'prolog', 'doctype', 'coord']],
  ['keyword', ['keyword', 'tag', 'selector', 'important', 'deleted']],
  ['string', ['string', 'char', 'regex', 'attr-value', 'inserted']],
  ['constant', ['number', 'boolean', 'constant', 'property', 'key', 'attr-name', 'variable']],
  ['name', ['function', 'class-name', 'builtin']],
];

function listTokens(node: RootContent, inheritedCategory: SyntaxCategory | null): CodeToken[] {
  if (node.type === 'text') return [{ text: node.value, category: inheritedCategory }];
  if (node.type !== 'element') return [];
  const classNames = [node.properties.className].flat();
  const category = TOKEN_TYPES.find(([, types]) => types.some((type) => classNames.includes(type)))?.[0];
  return node.children.flatMap((child) => listTokens(child, category ?? inheritedCategory));
}

/** Returns null for a `language` without a grammar. */
export function tokenizeCode(code: string, language: string): CodeToken[] | null {
  if (!refractor.registered(language)) return null;
  return refractor.highlight(code, language).children.flatMap((node) => listTokens(node, null));
}
