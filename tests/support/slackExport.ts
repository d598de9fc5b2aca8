// ─── slackExport ─────────────────────────────────────────────────────────────
// The entries of a small Slack export. Ana and Bo have accounts; Zed and Kim have none.

import { readFileSync } from 'node:fs';

const FIRST_SECOND = Date.UTC(2021, 2, 1, 9) / 1000;

export const getTs = (index: number) => `${FIRST_SECOND + index * 60}.000${100 + (index % 900)}`;
export const createSlackMessage = (index: number, user: string, text: string, fields = {}) => ({
  type: 'message',
  ts: getTs(index),
  user,
  text,
  ...fields,
});

const createUser = (id, real_name, email?) => ({
  id,
  name: id.toLowerCase(),
  is_admin: true,
  profile: { real_name, email },
});

export function createSlackEntries({ anaEmail = 'ana@a.test', boEmail = 'bo@a.test', zedEmail = 'zed@a.test' } = {}) {
  return {
    'users.json': [
      createUser('UANA', 'Ana', anaEmail.toUpperCase()),
      createUser('UBO', 'Bo', boEmail),
      createUser('UZED', 'Zed Okafor', zedEmail),
      createUser('UKIM', 'Kim Sørensen'),
      { id: 'UBOT', name: 'deploys', is_bot: true, profile: {} },
    ],
    'channels.json': [
      { id: 'C1', name: 'general', is_general: true, members: ['UANA', 'UBO', 'UZED'] },
      {
        id: 'C2',
        name: 'café',
        members: ['UANA', 'UZED'],
        topic: { value: 'Beans &amp; more' },
        pins: [{ id: getTs(1), user: 'UZED', created: FIRST_SECOND + 500 }],
      },
      { id: 'C3', name: 'old-launch', is_archived: true, members: [] },
    ],
    'groups.json': [{ id: 'G1', name: 'leads', members: ['UBO', 'UZED'] }],
    'dms.json': [{ id: 'D1', members: ['UBO', 'UZED'] }],
    'mpims.json': [{ id: 'G2', name: 'mpdm-ana--bo--zed-1', members: ['UANA', 'UBO', 'UZED'] }],
    'integration_logs.json': [],
    'general/2021-03-01.json': [createSlackMessage(0, 'UKIM', 'Welcome to <#C2|>, <!channel>')],
    'café/2021-03-01.json': [
      createSlackMessage(0, 'UZED', '<@UZED> has joined the channel', { subtype: 'channel_join' }),
      createSlackMessage(1, 'UZED', '*Espresso* machine for <@UANA>', {
        thread_ts: getTs(1),
        edited: { ts: getTs(2) },
        reactions: [
          { name: '+1', users: ['UANA', 'UZED', 'UGONE'] },
          { name: 'party_parrot', users: ['UBO'] },
        ],
      }),
      createSlackMessage(2, 'UANA', 'Thanks <@UZED>', { thread_ts: getTs(1) }),
      createSlackMessage(3, 'UZED', 'The menu', {
        files: [
          { id: 'F1', name: 'menu.png', mimetype: 'image/png' },
          { id: 'F2', name: 'invoice.pdf', mode: 'hidden_by_limit' },
        ],
      }),
      createSlackMessage(4, undefined, '', {
        subtype: 'bot_message',
        bot_id: 'B1',
        username: 'Alertmanager',
        attachments: [
          { color: 'danger', title: 'Grinder is down', title_link: 'https://status.example/1', text: 'Since 09:00' },
        ],
      }),
    ],
    'café/2021-03-02.json': [
      createSlackMessage(1440, 'UEXT', 'From next door', {
        thread_ts: getTs(1),
        subtype: 'thread_broadcast',
        user_profile: { real_name: 'Eve External' },
      }),
      createSlackMessage(1441, 'UBO', 'A late answer', { thread_ts: getTs(-50) }),
    ],
    'leads/2021-03-01.json': [createSlackMessage(1, 'UZED', 'Salaries are confidential')],
    'D1/2021-03-01.json': [
      createSlackMessage(1, 'UZED', 'Between us', { files: [{ id: 'F3', name: 'note.txt', mimetype: 'text/plain' }] }),
      createSlackMessage(2, 'UBO', 'Understood', { thread_ts: getTs(1) }),
      createSlackMessage(3, 'UBO', 'Regrettable'),
    ],
    'mpdm-ana--bo--zed-1/2021-03-01.json': [createSlackMessage(1, 'UANA', 'Lunch for three')],
    '__uploads/F1/menu.png': readFileSync('dev/links/cover.png'),
    '__uploads/F3/note.txt': 'private note',
  };
}
