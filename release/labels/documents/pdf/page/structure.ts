/** A cell of a tagged table. All words of a cell share one object. */
export interface CellTag {
  tableIndex: number;
  rowIndex: number;
}

interface StructureNode {
  role?: string;
  children?: StructureNode[];
  /** Such as `p26R_mc3`, for the marked content with the identifier 3. */
  id?: string;
}

/** The outermost nodes under `node` that satisfy `isMatch`. */
function findNodes(
  node: StructureNode,
  isMatch: (node: StructureNode) => boolean,
): StructureNode[] {
  return isMatch(node)
    ? [node]
    : (node.children ?? []).flatMap((child) => findNodes(child, isMatch));
}

/** The cell of each marked content identifier. PDF.js gives no spans, so positions decide those. */
export function readCellTags(root: StructureNode | null): Map<number, CellTag> {
  const tags = new Map<number, CellTag>();
  findNodes(root ?? {}, ({ role }) => role === 'Table').forEach((table, tableIndex) => {
    findNodes(table, ({ role }) => role === 'TR').forEach((row, rowIndex) => {
      for (const cell of row.children ?? []) {
        const tag = { tableIndex, rowIndex };
        for (const { id } of findNodes(cell, (node) => node.id?.includes('_mc') ?? false)) {
          tags.set(Number(id?.split('_mc')[1]), tag);
        }
      }
    });
  });
  return tags;
}
