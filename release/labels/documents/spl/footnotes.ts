import type { XmlElement } from '@rgrove/parse-xml';

const MARKS = '*†‡§¶#';

/** The footnotes of one table or section, which SPL holds in place and leaves unnumbered. */
export class Footnotes {
  readonly marksByFootnote = new Map<XmlElement, string>();
  private unusedMarks: string[] | undefined;

  constructor(private readonly scope: XmlElement) {}

  /** A mark that the text of the scope does not use for a typed note. */
  assignMark(footnote: XmlElement): string {
    this.unusedMarks ??= [...MARKS].filter((mark) => !this.scope.text.includes(mark));
    const index = this.marksByFootnote.size;
    const mark = this.marksByFootnote.get(footnote) ?? this.unusedMarks[index] ?? `[${index + 1}]`;
    this.marksByFootnote.set(footnote, mark);
    return mark;
  }
}
