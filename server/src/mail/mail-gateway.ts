export const MAIL_GATEWAY = Symbol('MailGateway');

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  /** A rejection is logged, so its message must not contain the recipient or the text. */
  sendMail(message: MailMessage): Promise<void>;
}
