import { RESET_CODE_LIFETIME_MINUTES, type Language } from '@windrow/domain';

import type { MailMessage } from '../mail/mail-gateway';

const MAIL_TEXTS: Record<Language, Record<'subject' | 'instruction' | 'note', string>> = {
  en: {
    subject: 'Your Windrow password reset code',
    instruction: 'Enter this code in Windrow to choose a new password:',
    note: `It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes, and replaces any earlier code. If you did not ask for it, ignore this message: your password stays the same.`,
  },
  tr: {
    subject: 'Windrow şifre sıfırlama kodunuz',
    instruction: 'Yeni bir şifre belirlemek için bu kodu Windrow uygulamasına girin:',
    note: `Kod ${RESET_CODE_LIFETIME_MINUTES} dakika içinde bir kez kullanılabilir; önceki kodlar artık geçersizdir. Bu kodu siz istemediyseniz iletiyi yok sayın: şifreniz değişmez.`,
  },
};

export function buildResetMail(to: string, code: string, language: Language): MailMessage {
  const { subject, instruction, note } = MAIL_TEXTS[language];
  return { to, subject, text: [instruction, code, note].join('\n\n') };
}
