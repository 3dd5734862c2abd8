import writeExcelFile, { type SheetData } from 'write-excel-file/universal';

export async function buildWorkbook(sheet: SheetData): Promise<Uint8Array> {
  const blob = await writeExcelFile(sheet, { dateFormat: 'dd/mm/yyyy' }).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}
