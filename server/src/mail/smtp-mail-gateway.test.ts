import { describe, expect, it } from 'vitest';

import { startSmtpMock } from '@/test/support/smtp-mock';

import { buildTransportUrl, SmtpMailGateway } from './smtp-mail-gateway';

const SENDER = 'Windrow <windrow@example.test>';
const MESSAGE = { to: 'okan@example.test', subject: 'Reset code', text: '12345678' };

describe('SmtpMailGateway', () => {
  it('sends the message from the configured sender', async () => {
    const { url, messages } = await startSmtpMock();

    await new SmtpMailGateway(url, SENDER).sendMail(MESSAGE);

    expect(messages[0].split('\n')).toEqual(
      expect.arrayContaining([
        `From: ${SENDER}`,
        'To: okan@example.test',
        'Subject: Reset code',
        '12345678',
      ]),
    );
  });

  it('reports a rejected recipient without the address', async () => {
    const { url } = await startSmtpMock({ rejectsRecipients: true });

    const error = await new SmtpMailGateway(url, SENDER).sendMail(MESSAGE).catch((cause) => cause);

    expect(error.message).toContain('550');
    expect(error.stack).not.toContain(MESSAGE.to);
  });

  it('sends nothing in plain text with requireTLS', async () => {
    const { url, messages } = await startSmtpMock();
    const gateway = new SmtpMailGateway(`${url}?requireTLS=true`, SENDER);

    await expect(gateway.sendMail(MESSAGE)).rejects.toThrow('ETLS');
    expect(messages).toEqual([]);
  });
});

describe('buildTransportUrl', () => {
  it.each([
    ['smtp://user:p%40ss@mail.example.test:587', '?requireTLS=true'],
    ['smtp://relay.example.test?requireTLS=false', ''],
    ['smtp://localhost:25', ''],
  ])('extends %s with "%s"', (smtpUrl, suffix) => {
    expect(buildTransportUrl(smtpUrl)).toBe(smtpUrl + suffix);
  });
});
