import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { listenOnLoopback } from './loopback-server';

/** `messages` receives the raw text of each accepted mail. */
export async function startSmtpMock({ rejectsRecipients = false } = {}) {
  const messages = [];
  const server = createServer((socket) => {
    const sendReply = (text) => socket.write(`${text}\r\n`);
    let messageLines = null;
    sendReply('220 ready');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      if (messageLines && line !== '.') {
        messageLines.push(line);
      } else if (messageLines) {
        messages.push(messageLines.join('\n'));
        messageLines = null;
        sendReply('250 queued');
      } else if (line === 'STARTTLS') {
        sendReply('502 not implemented');
      } else if (line === 'DATA') {
        messageLines = [];
        sendReply('354 continue');
      } else {
        sendReply(rejectsRecipients && line.startsWith('RCPT') ? `550 unknown ${line}` : '250 ok');
      }
    });
  });
  return { url: `smtp://${await listenOnLoopback(server)}`, messages };
}
