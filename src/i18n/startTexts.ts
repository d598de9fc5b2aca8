// ─── startTexts ──────────────────────────────────────────────────────────────
// Initializes i18next with the areas of text that the start script uses.

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from '@/utils/bidiText';
import { apps } from './en/apps';
import { auth } from './en/auth';
import { billing } from './en/billing';
import { calls } from './en/calls';
import { common } from './en/common';
import { conversations } from './en/conversations';
import { errors } from './en/errors';
import { home } from './en/home';
import { channelPolicy, firstRun, guests, invitations } from './en/invitations';
import { keyboard } from './en/keyboard';
import { links } from './en/links';
import { media } from './en/media';
import { messages } from './en/messages';
import { notes } from './en/notes';
import { notifications } from './en/notifications';
import { outbox } from './en/outbox';
import { people } from './en/people';
import { search } from './en/search';
import { security } from './en/security';
import { settings } from './en/settings';
import { sso } from './en/sso';
import { voice } from './en/voice';
import { workspaces } from './en/workspaces';

export const startTexts = {
  apps,
  auth,
  billing,
  calls,
  common,
  conversations,
  // Read on demand, since these texts quote limits from most of the domain's modules.
  get errors() {
    return errors;
  },
  home,
  invitations,
  guests,
  firstRun,
  channelPolicy,
  keyboard,
  links,
  media,
  messages,
  notes,
  notifications,
  outbox,
  people,
  search,
  security,
  settings,
  sso,
  voice,
  workspaces,
};

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: startTexts } },
  initAsync: false,
  // Replaces HTML escaping, which React does not need.
  interpolation: { escape: isolateText },
});
