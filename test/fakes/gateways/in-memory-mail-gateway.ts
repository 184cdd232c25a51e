import type { MailGateway, MailMessage } from '@windrow/server';

export class InMemoryMailGateway implements MailGateway {
  private readonly messages: MailMessage[] = [];

  async sendMail(message: MailMessage) {
    this.messages.push(message);
  }

  listMessages(email: string) {
    return this.messages.filter(({ to }) => to === email);
  }
}
