import { LONG_CODE_DIGITS } from '@/core/account';
import type { Language } from '@/core/model';
import type { Mail } from '@/functions/src/mail/mailer';

interface Wording {
  subject: string;
  paragraphs: string[];
  whyLong: string;
}

/** The code leads the subject, where a phone's notification shows it. */
const WORDING: Record<Language, (code: string, minutes: number) => Wording> = {
  'pt-PT': (code, minutes) => ({
    subject: `${code} é o seu código Dito e Cesto`,
    paragraphs: [
      `O seu código para iniciar sessão no Dito e Cesto é ${code}.`,
      `É válido durante ${minutes} minutos e só pode ser usado uma vez. Não o partilhe com ninguém.`,
      'Se não pediu este código, pode ignorar esta mensagem.',
    ],
    whyLong: 'Foram pedidos muitos códigos para este endereço. Este é mais longo, para que ninguém o adivinhe.',
  }),
  'en-GB': (code, minutes) => ({
    subject: `${code} is your Dito e Cesto code`,
    paragraphs: [
      `Your code to sign in to Dito e Cesto is ${code}.`,
      `It is valid for ${minutes} minutes and works once. Do not share it with anyone.`,
      'If you did not ask for this code, you can ignore this message.',
    ],
    whyLong: 'Many codes were asked for this address. This one is longer, so that nobody can guess it.',
  }),
};

export function codeMail(language: Language, code: string, minutes: number): Omit<Mail, 'to'> {
  const isLong = code.length === LONG_CODE_DIGITS;
  const { subject, paragraphs, whyLong } = WORDING[language](isLong ? code.replace(/\d{4}\B/g, '$& ') : code, minutes);
  return { subject, text: (isLong ? [...paragraphs, whyLong] : paragraphs).join('\n\n') };
}
