import { cleanText, joinEntries, restoreLineBreaks } from './section-text';

const HIGHLIGHTS_START =
  / (WARNINGS? ?:(?:(?!WARNING).){1,400}?) See (?:the )?[Ff]ull [Pp]rescribing [Ii]nformation/;

/**
 * openFDA repeats the title above the box's Highlights. They follow the full text, unless that is
 * in subsections: then their end is unknown, and they stay.
 */
export function readBoxedWarning(entries: string[]): string | undefined {
  const text = cleanText(joinEntries(entries));
  const match = HIGHLIGHTS_START.exec(text);
  const title = match?.[1];
  if (!title || !text.toLowerCase().startsWith(title.toLowerCase())) {
    return restoreLineBreaks([text]) || undefined;
  }
  const fullText = text.slice(title.length, match.index).trim();
  const textAfterTitle = text.slice(match.index + title.length + 1).trim();
  // Only the full text has cross-references in square brackets.
  const hasSubsections = !fullText || /\[see /i.test(textAfterTitle);
  return restoreLineBreaks([title, fullText, hasSubsections ? textAfterTitle : '']);
}
