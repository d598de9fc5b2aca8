// ─── lazyTexts ───────────────────────────────────────────────────────────────
// Adds the areas of text that only lazy views use.

import i18next from 'i18next';
import './startTexts';
import { accountDeletion } from './en/accountDeletion';
import { administration } from './en/administration';
import { attachments } from './en/attachments';
import { appearance } from './en/appearance';
import { audit } from './en/audit';
import { catchUp } from './en/catchUp';
import { commands } from './en/commands';
import { composer } from './en/composer';
import { decisions } from './en/decisions';
import { emoji } from './en/emoji';
import { dataExports } from './en/exports';
import { imports } from './en/imports';
import { meetings } from './en/meetings';
import { mentions } from './en/mentions';
import { messageActions } from './en/messageActions';
import { moderation } from './en/moderation';
import { pins } from './en/pins';
import { polls } from './en/polls';
import { reactions } from './en/reactions';
import { retention } from './en/retention';
import { saved } from './en/saved';
import { scheduled } from './en/scheduled';
import { tasks } from './en/tasks';
import { threads } from './en/threads';
import { userGroups } from './en/userGroups';

export const lazyTexts = {
  accountDeletion,
  administration,
  attachments,
  appearance,
  audit,
  catchUp,
  commands,
  composer,
  decisions,
  emoji,
  exports: dataExports,
  imports,
  meetings,
  mentions,
  messageActions,
  moderation,
  pins,
  polls,
  reactions,
  retention,
  saved,
  scheduled,
  tasks,
  threads,
  userGroups,
};

i18next.addResourceBundle('en', 'translation', lazyTexts);
