import { CHAT_NOTICES } from '@/core/command/lexicon/written';
import { anyOf } from '@/core/command/pattern';

const DATE = String.raw`(?:\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?|\d{1,2} (?:de )?\p{L}{3,9}\.?(?: (?:de )?\d{4})?|hoje|ontem)`;
const TIME = String.raw`\d{1,2}[:h]\d\d(?::\d\d)?(?:\s?[ap]\.?\s?m\.?| d[ae] (?:manhã|tarde|noite|madrugada))?`;
const STAMP = String.raw`[[(]?(?:${DATE}[,;\s]{1,4}(?:às )?)?${TIME}(?:,?\s${DATE})?[\])]?`;

/** "[9/1/27, 10:15] Ana:", "09/01/27, 10:15 - Ana:", "Ana (10:15):", and a sender and a time on a line of their own. */
const PREFIX = new RegExp(String.raw`^\s*${STAMP}(?:[^:]{1,40}:|\s-|\s)|^[^:\d]{0,40}?${STAMP}(?::|\s*$)`, 'u');
const MONTH = anyOf(
  'janeiro, fevereiro, março, abril, maio, junho, julho, agosto, setembro, outubro, novembro, dezembro',
);
/** The mark of an edited message, and a date anywhere in a line. */
const LEFT_OVER = new RegExp(
  String.raw`<[^<>]{0,40}editada>|\b\d{1,4}([/.-])\d\d?\1\d{2,4}\b|\b[0-3]\d/(?:0\d|1[0-2])$|\b\d\d? de ${MONTH}(?: de \d{4})?`,
  'g',
);
const NOTICE = new RegExp(`\\b${anyOf(CHAT_NOTICES)}\\b`);

/** A copied message without its time and sender. What the chat app itself wrote gives nothing. */
export function withoutChatMarks(line: string): string {
  const message = line.replace(PREFIX, '').replace(LEFT_OVER, '');
  return NOTICE.test(message) ? '' : message;
}
