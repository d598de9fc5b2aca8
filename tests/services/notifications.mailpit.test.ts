import { getLocalMailSettings } from '@dev/mail/mailSettings';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { createSmtpSender } from '@functions/notifications/smtpSender';

const settings = getLocalMailSettings('mailpitSmtp');
const mail = {
  id: 'a1',
  to: 'bo@example.test',
  subject: 'Grüße 日本\r\nBcc: x@example.test',
  text: 'One\n.\nTwo',
  html: '<p>Grüße</p>',
  unsubscribeUrl: `https://example.test/unsubscribe?workspaceId=w1&signature=${'a'.repeat(64)}`,
};
const readLatest = async (path = '') =>
  (await fetch(`${getServiceUrl(getStackAddress(), 'mailpitApi')}/api/v1/message/latest${path}`)).json();

test('Mailpit reads a mail as it was written', async () => {
  expect(await createSmtpSender(() => settings).sendMail(mail)).toBe('sent');
  const receivedMail = await readLatest();
  expect(receivedMail).toMatchObject({
    MessageID: 'a1@halyard.test',
    Subject: 'Grüße 日本 Bcc: x@example.test',
    To: [{ Address: mail.to }],
    ListUnsubscribe: { Links: [mail.unsubscribeUrl], Errors: '', HeaderPost: 'List-Unsubscribe=One-Click' },
  });
  expect(receivedMail.Bcc ?? []).toEqual([]);
  expect(receivedMail.Text.trim().split(/\r?\n/)).toEqual(['One', '.', 'Two']);
  expect(receivedMail.HTML).toContain(mail.html);
});

test('a server without TLS receives nothing unless SMTP_URL allows it', async () => {
  const sender = createSmtpSender(() => ({ ...settings, SMTP_URL: settings.SMTP_URL.split('?')[0] }));
  await expect(sender.sendMail(mail)).rejects.toThrow(/STARTTLS/);
});
