import type { Language } from '@/core/model';
import type { Mail } from '@/functions/src/mail/mailer';

/** The code leads the subject, where a phone's notification shows it. */
export const codeMail: Record<Language, (code: string, minutes: number) => Omit<Mail, 'to'>> = {
  'pt-PT': (code, minutes) => ({
    subject: `${code} é o seu código Dito e Cesto`,
    text: [
      `O seu código para iniciar sessão no Dito e Cesto é ${code}.`,
      `É válido durante ${minutes} minutos e só pode ser usado uma vez. Não o partilhe com ninguém.`,
      'Se não pediu este código, pode ignorar esta mensagem.',
    ].join('\n\n'),
  }),
  'en-GB': (code, minutes) => ({
    subject: `${code} is your Dito e Cesto code`,
    text: [
      `Your code to sign in to Dito e Cesto is ${code}.`,
      `It is valid for ${minutes} minutes and works once. Do not share it with anyone.`,
      'If you did not ask for this code, you can ignore this message.',
    ].join('\n\n'),
  }),
};
