import type { CalendarDate } from '@/models/calendar-date';
import type { LabelChange } from '@/models/label/label-change';
import type { LabelProvenance } from '@/models/label/label-source';
import type { Region } from '@/models/region';

import type { LabelSections } from '../sources/labels/label-rows';

/** The sections of one SmPC or one US label, without page numbers and line wraps. */
export interface PresentationText extends LabelSections {
  /** US only: the established pharmacologic class that the Highlights state. */
  pharmacologicClasses: string[];
  retrievedDate: CalendarDate;
  sourceUrl: string;
  provenance: LabelProvenance;
}

/** The label text that belongs to one regional record. */
export interface RecordLabel {
  region: Region;
  /** `table` when no label is held and the one presentation is EMA's table text. */
  origin: 'label' | 'table';
  mayHaveOtherPresentations: boolean;
  presentations: PresentationText[];
  /** The changes of the last year. */
  changes?: LabelChange[];
  /** EU only: the dose forms of presentations whose text is not held. */
  otherForms?: string[];
  /** EU only: the indication in EMA's medicines table, and the table's date. */
  tableIndication?: { text: string; date: CalendarDate };
}
