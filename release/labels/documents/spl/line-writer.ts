import type { DosingBlock } from '@/models/label/dosing';
import { collapseWhitespace } from '@/models/text-folding';

import { formatSuperscript } from '../superscripts';
import type { DocumentIndex } from './document-index';

/** A paragraph, heading or list item. */
export interface Line {
  kind: 'line';
  text: string;
  /** The styles that all of its words share. A list item has none. */
  styles: string[];
}

const CONTEXT_LENGTH = 40;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\ufeff]/g;
const TYPED_BULLET = /^[•●·\uf0b7] ?/;
const NOTE_LETTERS = /(?<=^|\s)[a-z](?:, ?[a-z])*$/;
const WORD_AFTER_EXPONENT = /(?<=[⁰¹²³⁴-⁹])(?=[a-z]|[A-Z][a-z]{2})/g;

/** Collects text nodes into lines. DailyMed indents its XML, also inside words and units. */
export class LineWriter {
  private readonly content: (Line | DosingBlock)[] = [];
  private runs: string[] = [];
  private styles: string[] | null = null;
  private pendingWhitespace = '';
  private pendingMarker = '';

  constructor(private readonly documentIndex: DocumentIndex) {}

  writeText(nodeText: string, styles: string[]): void {
    const visibleText = nodeText.replace(INVISIBLE_CHARACTERS, '');
    const text = visibleText.trim();
    const startIndex = visibleText.length - visibleText.trimStart().length;
    this.pendingWhitespace += visibleText.slice(0, startIndex);
    if (text === '') return;
    this.runs.push(this.needsSpaceBefore(text) ? ` ${text}` : text);
    this.pendingWhitespace = visibleText.slice(startIndex + text.length);
    if (/\w/.test(text)) {
      this.styles = (this.styles ?? styles).filter((style) => styles.includes(style));
    }
  }

  writeSuperscript(raisedText: string): void {
    this.dropIndentation();
    const text = formatRaisedText(collapseWhitespace(raisedText), this.getPrecedingText());
    this.writeText(/\S $/.test(raisedText) ? `${text} ` : text, this.styles ?? []);
  }

  /** Attaches the next text to the text before it, unless the author typed a space. */
  dropIndentation(): void {
    if (this.pendingWhitespace.includes('\n')) this.pendingWhitespace = '';
  }

  /** `marker` starts the next line that has text. */
  startItem(marker: string): void {
    this.endLine();
    this.pendingMarker = marker;
  }

  endLine(): void {
    if (this.runs.length === 0) return;
    const text = collapseWhitespace(this.runs.join('')).replace(WORD_AFTER_EXPONENT, ' ');
    const marker = this.pendingMarker || (TYPED_BULLET.test(text) ? '•' : '');
    this.content.push(
      marker
        ? { kind: 'line', text: `${marker} ${text.replace(TYPED_BULLET, '')}`, styles: [] }
        : { kind: 'line', text, styles: this.styles ?? [] },
    );
    this.runs = [];
    this.styles = null;
    this.pendingMarker = '';
  }

  writeBlocks(blocks: DosingBlock[]): void {
    this.endLine();
    this.content.push(...blocks);
  }

  finishContent(): (Line | DosingBlock)[] {
    this.endLine();
    return this.content;
  }

  private getPrecedingText(): string {
    return this.runs.at(-1)?.slice(-CONTEXT_LENGTH) ?? '';
  }

  private needsSpaceBefore(text: string): boolean {
    const precedingText = this.getPrecedingText();
    // Some documents lose the space after a run-in heading's closing tag.
    if (this.pendingWhitespace === '') return precedingText.endsWith(':') && /^[a-z]/i.test(text);
    if (!this.pendingWhitespace.includes('\n')) return true;
    if (/[([]$/.test(precedingText) || /^(?:[)\],;:]|\.(?!\d))/.test(text)) return false;
    return !this.isSplitWord(/[a-z]+$/i.exec(precedingText)?.[0], /^[a-z]+/i.exec(text)?.[0]);
  }

  /** "Ag" and "e" are one word, because the document has "age" at least as often as "ag". */
  private isSplitWord(prefix: string | undefined, suffix: string | undefined): boolean {
    if (!prefix || !suffix) return false;
    const { countWord } = this.documentIndex;
    return (
      countWord(prefix + suffix) >= Math.max(1, Math.min(countWord(prefix), countWord(suffix)))
    );
  }
}

/** A note mark is bracketed where it would join a dose: "5 m" and "g" must not read "5 mg". */
function formatRaisedText(text: string, precedingText: string): string {
  if (text === 'TM') return '™';
  if (/^\d+$/.test(text) && /\d\.\d+$/.test(precedingText)) return ` [${text}] `;
  return text
    .replace(/[-−–]?\d+(?:\.\d+)?(?![\da-z])/g, formatSuperscript)
    .replace(NOTE_LETTERS, ' [$&] ');
}
