// ─── mailInbox ──────────────────────────────────────────────────────────────
// A mail server that delivers nothing. Its web page shows what it received, and `GET /mails?to=ADDRESS` returns it.
// It refuses a recipient that starts with `unknown`.

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { startHttpServer } from '../stack/httpServers';
import type { ProcessSupervisor } from '../stack/processSupervisor';
import { getStackAddress } from '../stack/stackEnvironment';

const MAX_MAIL_COUNT = 500;

function renderMail({ to = [], subject = '', html = '' }: Email): string {
  return `<details><summary>${escapeHtml(`${to.map(({ address }) => address).join(', ')}: ${subject}`)}</summary>
<iframe title="Mail" sandbox="allow-popups allow-popups-to-escape-sandbox" width="100%" height="480"
srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe></details>`;
}

export async function startMailInbox(supervisor: ProcessSupervisor): Promise<void> {
  let mails: Email[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.startsWith('unknown') ? new Error('No such mailbox') : null),
    onData: (stream, _session, callback) =>
      void buffer(stream)
        .then(async (bytes) => {
          const mail = await PostalMime.parse(bytes);
          mails = [...mails, mail].slice(-MAX_MAIL_COUNT);
        })
        .then(() => callback(), callback),
  });
  server.on('error', console.error);
  const { host, ports } = getStackAddress();
  await once(server.listen(ports.smtp, host), 'listening');
  supervisor.addStopFunction(() => new Promise<void>((resolve) => server.close(resolve)));

  await startHttpServer(supervisor, 'mailInbox', (request, response) => {
    const recipient = new URL(request.url ?? '', `http://${host}`).searchParams.get('to');
    if (recipient !== null)
      return response.end(JSON.stringify(mails.filter(({ to }) => to?.some(({ address }) => address === recipient))));
    const list = mails.map(renderMail).reverse().join('') || '<p>No mail yet.</p>';
    return response
      .setHeader('Content-Type', 'text/html; charset=utf-8')
      .end(`<!doctype html><title>Sent mail</title><body style="font:16px/2 system-ui"><h1>Sent mail</h1>${list}`);
  });
}
