// ─── mailSender ─────────────────────────────────────────────────────────────
// The interface to the operator's mail server.

export interface Mail {
  /** Equal for every attempt at one mail, so that a mailbox can merge a repeat. Letters and digits only. */
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Receives a mail client's one-click POST (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface MailSender {
  isConfigured: () => boolean;
  /** `refused` is permanent for this recipient. Rejects if a later attempt can succeed, or with `not-configured`. */
  sendMail: (mail: Mail) => Promise<'sent' | 'refused'>;
}
