import { createTransport } from 'nodemailer';

import type { MailGateway, MailMessage } from './mail-gateway';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Requires TLS for a remote host, unless `smtpUrl` sets nodemailer's `requireTLS` option itself. */
export function buildTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOSTS.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

export class SmtpMailGateway implements MailGateway {
  private readonly transport;

  constructor(smtpUrl: string, from: string) {
    this.transport = createTransport(buildTransportUrl(smtpUrl), { from });
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transport.sendMail(message);
    } catch (error) {
      // The original message quotes the SMTP reply, which can contain the recipient.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      throw new Error(`SMTP delivery failed with code ${code}, status ${responseCode ?? 'none'}`);
    }
  }
}
