import type { MailGateway, MailMessage } from '@windrow/server';

export class ConsoleMailGateway implements MailGateway {
  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    console.log(`Mail to ${to}: ${subject}\n${text}`);
  }
}
