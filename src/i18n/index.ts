// ─── index ───────────────────────────────────────────────────────────────────
// Initializes i18next with the app's texts, which are typed by key.

import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from '@/utils/bidiText';
import { accountDeletion } from './en/accountDeletion';
import { administration } from './en/administration';
import { apps } from './en/apps';
import { attachments } from './en/attachments';
import { appearance } from './en/appearance';
import { audit } from './en/audit';
import { auth } from './en/auth';
import { billing } from './en/billing';
import { calls } from './en/calls';
import { catchUp } from './en/catchUp';
import { commands } from './en/commands';
import { common } from './en/common';
import { composer } from './en/composer';
import { conversations } from './en/conversations';
import { decisions } from './en/decisions';
import { emoji } from './en/emoji';
import { errors } from './en/errors';
import { home } from './en/home';
import { dataExports } from './en/exports';
import { imports } from './en/imports';
import { channelPolicy, firstRun, guests, invitations } from './en/invitations';
import { keyboard } from './en/keyboard';
import { links } from './en/links';
import { media } from './en/media';
import { meetings } from './en/meetings';
import { mentions } from './en/mentions';
import { messageActions } from './en/messageActions';
import { messages } from './en/messages';
import { moderation } from './en/moderation';
import { notes } from './en/notes';
import { notifications } from './en/notifications';
import { outbox } from './en/outbox';
import { people } from './en/people';
import { pins } from './en/pins';
import { polls } from './en/polls';
import { reactions } from './en/reactions';
import { retention } from './en/retention';
import { saved } from './en/saved';
import { scheduled } from './en/scheduled';
import { search } from './en/search';
import { security } from './en/security';
import { settings } from './en/settings';
import { sso } from './en/sso';
import { tasks } from './en/tasks';
import { threads } from './en/threads';
import { userGroups } from './en/userGroups';
import { voice } from './en/voice';
import { workspaces } from './en/workspaces';

const translation = {
  accountDeletion,
  administration,
  attachments,
  appearance,
  apps,
  audit,
  auth,
  billing,
  calls,
  catchUp,
  commands,
  common,
  composer,
  conversations,
  decisions,
  emoji,
  errors,
  home,
  exports: dataExports,
  imports,
  invitations,
  guests,
  firstRun,
  channelPolicy,
  keyboard,
  links,
  meetings,
  mentions,
  media,
  messageActions,
  messages,
  moderation,
  notes,
  notifications,
  outbox,
  people,
  pins,
  polls,
  reactions,
  retention,
  saved,
  scheduled,
  search,
  security,
  settings,
  sso,
  tasks,
  threads,
  userGroups,
  voice,
  workspaces,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Replaces HTML escaping, which React does not need.
  interpolation: { escape: isolateText },
});
