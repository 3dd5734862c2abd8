import { cleanText, joinEntries, restoreLineBreaks } from './section-text';

const TITLE_START = / (?=WARNINGS? ?:)/;
const HIGHLIGHTS_NOTICE = /^.{0,400}?See (?:the )?full prescribing information/i;
/** The title is in capitals, apart from an "and" or "including". */
const TITLE = /^WARNINGS? ?:(?: (?:[^a-z •]+|and|including)(?= ))+ (?=[A-Z][a-z])/;

/** openFDA joins the box and its Highlights in either order, each under the same title. */
export function readBoxedWarning(entries: string[]): string | undefined {
  const parts = cleanText(joinEntries(entries)).split(TITLE_START);
  const fullParts = parts.filter((part) => !HIGHLIGHTS_NOTICE.test(part));
  const shownParts = fullParts.some((part) => part.includes('.')) ? fullParts : parts;
  return (
    restoreLineBreaks(
      shownParts.map((part) => part.replace(TITLE, (title) => `${title.trim()}\n`)),
    ) || undefined
  );
}
