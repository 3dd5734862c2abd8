import type { CalendarDate } from '@/models/calendar-date';
import type { DosingBlock } from '@/models/label/label';
import type { Region } from '@/models/region';

/** The sections of one SmPC or one US label, without page numbers and line wraps. */
export interface PresentationText {
  form: string | null;
  indicationText: string;
  dosing: DosingBlock[];
  /** The start of EU section 5.1, or US section 12.1. */
  mechanismText: string | null;
  /** US only: openFDA's `pharm_class_epc` and `pharm_class_moa`. */
  pharmacologicClasses: string[];
  retrievedDate: CalendarDate;
  sourceUrl: string;
}

/** The label text that belongs to one regional record. */
export interface RecordLabel {
  region: Region;
  /** `table` when no label is held and the one presentation is EMA's table text. */
  origin: 'label' | 'table';
  mayHaveOtherPresentations: boolean;
  presentations: PresentationText[];
  /** EU only: the dose forms of presentations whose text is not held. */
  otherForms?: string[];
  /** EU only: the indication in EMA's medicines table, and the table's date. */
  tableIndication?: { text: string; date: CalendarDate };
}
