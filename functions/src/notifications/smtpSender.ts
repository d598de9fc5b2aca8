// ─── smtpSender ─────────────────────────────────────────────────────────────
// The MailSender for an SMTP server, through nodemailer.

import { attempt } from 'es-toolkit';
import { warn as logWarning } from 'firebase-functions/logger';
import { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import type { MailSender } from '../ports/mailSender';
import type { Settings } from '../settings';

const TIMEOUT_MS = 20 * SECOND_MS;
/** nodemailer reads these from the query of SMTP_URL, where the operator can override them. */
const DEFAULT_OPTIONS = {
  requireTLS: true,
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: TIMEOUT_MS,
};

const recipientRefusalSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.int().min(500) });

function addDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(DEFAULT_OPTIONS))
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Connects and authenticates, and sends no mail. */
export async function verifySmtpConnection({ SMTP_URL }: Settings<'mail'>): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(addDefaultOptions(SMTP_URL)).verify();
}

export function createSmtpSender(readMailSettings: () => Settings<'mail'>): MailSender {
  return {
    isConfigured: () => attempt(readMailSettings)[1] !== null,
    sendMail: async ({ id, to, unsubscribeUrl, ...content }) => {
      const { SMTP_URL, MAIL_FROM } = readMailSettings();
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport(addDefaultOptions(SMTP_URL)).sendMail({
          ...content,
          from: { name: 'Halyard', address: MAIL_FROM },
          to: { name: '', address: to },
          messageId: `<${id}@${MAIL_FROM.split('@').at(-1)}>`,
          headers: {
            'Auto-Submitted': 'auto-generated',
            ...(unsubscribeUrl && {
              'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
              'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            }),
          },
        });
        return 'sent';
      } catch (error) {
        if (!recipientRefusalSchema.safeParse(error).success) throw error;
        logWarning(`SMTP_URL refused the recipient of mail ${id}`, error);
        return 'refused';
      }
    },
  };
}
