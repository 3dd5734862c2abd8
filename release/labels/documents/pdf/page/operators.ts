import type { getResolvedPDFJS } from 'unpdf';

import { isReadable } from '../pdf-lines';
import { getBoundingBox, type Box } from './boxes';
import { readPath, type Shape } from './paths';
import type { CellTag } from './structure';
import type { Word } from './words';

type PdfJs = Awaited<ReturnType<typeof getResolvedPDFJS>>;
type Matrix = number[];
type OperatorHandlers = Partial<Record<keyof PdfJs['OPS'], (...operands: never[]) => unknown>>;
/** A number moves the next glyph back, in thousandths of the font size. */
type TextOperand = number | { unicode: string; width: number; isSpace: boolean };

interface Font {
  name?: string;
  fontMatrix?: Matrix;
}

interface PageResources {
  /** From the page's own coordinates to those of `Box`. */
  pageMatrix: Matrix;
  cellTags: Map<number, CellTag>;
  getFont: (fontId: string) => Font;
}

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
const WHITE = '#ffffff';
/** As a multiple of the font size. */
const CAPITAL_HEIGHT = 0.7;

const INITIAL_STATE = {
  fillColor: '',
  strokeColor: '',
  fontSize: 0,
  glyphScale: 0,
  isBold: false,
  isItalic: false,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScale: 1,
  leading: 0,
  rise: 0,
};

/**
 * Where a page's operator list paints its glyphs and shapes (ISO 32000-1, sections 8 and 9).
 * `getTextContent` is not enough for tables, because it joins the text of neighbouring cells.
 */
export function runOperators(
  { OPS, Util, normalizeUnicode }: PdfJs,
  { fnArray, argsArray }: { fnArray: number[]; argsArray: (never[] | null)[] },
  { pageMatrix, cellTags, getFont }: PageResources,
): { glyphs: Word[]; shapes: Shape[] } {
  const glyphs: Word[] = [];
  const shapes: Shape[] = [];
  let state = { ...INITIAL_STATE, matrix: pageMatrix };
  const savedStates: (typeof state)[] = [];
  const openTags: (CellTag | undefined)[] = [];
  let textMatrix = IDENTITY_MATRIX;
  let textOffset = 0;

  function placePoint(x: number, y: number): Box {
    const point: [number, number] = [x, y];
    Util.applyTransform(point, state.matrix);
    return { left: point[0], right: point[0], bottom: point[1], top: point[1] };
  }

  function setTextMatrix(matrix: Matrix): void {
    textMatrix = matrix;
    textOffset = 0;
  }

  function setFont(fontId: string, fontSize: number): void {
    const { name = '', fontMatrix } = getFont(fontId);
    state.fontSize = fontSize;
    state.glyphScale = fontSize * (fontMatrix?.[0] ?? 0.001);
    state.isBold = /bold/i.test(name);
    state.isItalic = /italic|oblique/i.test(name);
  }

  function showText(operands: TextOperand[]): void {
    const matrix: Matrix = Util.transform(state.matrix, textMatrix);
    const [scaleX = 0, rotation = 0, , scaleY = 0, x = 0, y = 0] = matrix;
    const fontSize = Math.abs(state.fontSize * scaleY);
    const baseline = y + state.rise * scaleY;
    for (const operand of operands) {
      if (typeof operand === 'number') {
        textOffset -= (operand / 1000) * state.fontSize * state.horizontalScale;
        continue;
      }
      const left = x + textOffset * scaleX;
      const width = operand.width * state.glyphScale * state.horizontalScale;
      const spacing = state.characterSpacing + (operand.isSpace ? state.wordSpacing : 0);
      textOffset += width + spacing * state.horizontalScale;
      if (!isReadable(fontSize, rotation)) continue;
      glyphs.push({
        text: normalizeUnicode(operand.unicode),
        left,
        right: left + width * scaleX,
        bottom: baseline,
        top: baseline + fontSize * CAPITAL_HEIGHT,
        baseline,
        fontSize,
        isBold: state.isBold,
        isItalic: state.isItalic,
        isUnderlined: false,
        tag: openTags.at(-1),
      });
    }
    const isVertical = Math.abs(scaleX) < 0.01;
    if (isVertical) shapes.push({ kind: 'verticalText', left: x, right: x, bottom: y, top: y });
  }

  function constructPath(paintOperator: number, [commands]: [Float32Array | null]): void {
    const isFillOnly = paintOperator === OPS.fill || paintOperator === OPS.eoFill;
    const color = isFillOnly ? state.fillColor : state.strokeColor;
    if (!commands || paintOperator === OPS.endPath || color === WHITE) return;
    shapes.push(...readPath(Array.from(commands), !isFillOnly, placePoint));
  }

  const save = (): unknown => savedStates.push({ ...state });
  const restore = (): unknown => (state = savedStates.pop() ?? state);
  const transform = (...matrix: Matrix): unknown =>
    (state.matrix = Util.transform(state.matrix, matrix));
  const moveText = (x: number, y: number): void =>
    setTextMatrix(Util.transform(textMatrix, [1, 0, 0, 1, x, y]));
  const paintImage = (): unknown =>
    shapes.push({ ...getBoundingBox([placePoint(0, 0), placePoint(1, 1)]), kind: 'image' });

  const handlers: OperatorHandlers = {
    save,
    restore,
    transform,
    paintFormXObjectBegin: (matrix: Matrix | null) => {
      save();
      transform(...(matrix ?? IDENTITY_MATRIX));
    },
    paintFormXObjectEnd: restore,
    setFillRGBColor: (color: string) => (state.fillColor = color),
    setStrokeRGBColor: (color: string) => (state.strokeColor = color),
    constructPath,
    paintImageXObject: paintImage,
    paintInlineImageXObject: paintImage,
    paintImageMaskXObject: paintImage,
    paintSolidColorImageMask: paintImage,
    beginMarkedContent: () => openTags.push(openTags.at(-1)),
    beginMarkedContentProps: (_: string, contentId: number) =>
      openTags.push(cellTags.get(contentId) ?? openTags.at(-1)),
    endMarkedContent: () => openTags.pop(),
    beginText: () => setTextMatrix(IDENTITY_MATRIX),
    setTextMatrix,
    moveText,
    nextLine: () => moveText(0, -state.leading),
    setLeadingMoveText: (x: number, y: number) => {
      state.leading = -y;
      moveText(x, y);
    },
    setLeading: (leading: number) => (state.leading = leading),
    setCharSpacing: (spacing: number) => (state.characterSpacing = spacing),
    setWordSpacing: (spacing: number) => (state.wordSpacing = spacing),
    setHScale: (percentage: number) => (state.horizontalScale = percentage / 100),
    setTextRise: (rise: number) => (state.rise = rise),
    setFont,
    showText,
  };
  const handlersByCode = new Map(
    Object.entries(handlers).map(([name, handler]) => [OPS[name as keyof typeof OPS], handler]),
  );
  fnArray.forEach((code, index) => handlersByCode.get(code)?.(...(argsArray[index] ?? [])));
  return { glyphs, shapes };
}
