import type { EmaMedicine } from '@/models/eu/ema-medicine';
import type { LabelChange } from '@/models/label/label-change';
import type { Diagnostic } from '@/models/molecular/molecular-profile';
import type { Announcement } from '@/models/us/source-rows';

/** Without `rows` it is a table whose cells are unknown. The first row is the header. */
interface SampleTable {
  caption: string;
  rows?: string[][];
}

export type SampleDosingBlock = string | SampleTable;

export interface SamplePresentation {
  form?: string;
  /** One for each paragraph, heading or list item. */
  indications: string[];
  dosing?: SampleDosingBlock[];
  /** US only. The first line is its title. */
  boxedWarning?: string[];
}

export interface SampleRevision {
  section: LabelChange['section'];
  daysAgo: number;
  earlierWording: Partial<SamplePresentation>;
}

type EuFlag =
  'orphan' | 'prime' | 'atmp' | 'generic' | 'biosimilar' | 'conditional' | 'exceptional';

export interface SampleEuProduct {
  /** As EMA's table states it. Defaults to `authorised`. */
  status?: EmaMedicine['status'];
  flags?: EuFlag[];
  atcCode?: string;
  /** Defaults to about two months before the authorisation. */
  opinionDaysAgo?: number;
  isOpinionNegative?: boolean;
  authorisedDaysAgo?: number;
  /** The change from a conditional to a standard authorisation. */
  switchedDaysAgo?: number;
  /** The refusal, withdrawal, suspension or expiry that `status` names. */
  endedDaysAgo?: number;
  /** Defaults to true for an authorised product. Set it to make the two sources disagree. */
  isInRegister?: boolean;
  /** The table's wording, where it differs from the label's. */
  tableIndication?: string;
  isLabelMissing?: boolean;
  /** Changes of the label, newest first. */
  revisions?: SampleRevision[];
  otherPresentations?: SamplePresentation[];
}

interface SampleAnnouncement extends Pick<Announcement, 'pathway'> {
  daysAgo: number;
  /** Completes "FDA approves <name> ...". */
  use: string;
  /** Defaults to the press releases. */
  sourceId?: 'oncology-notifications' | 'drug-bulletins';
}

export interface SampleUsProduct extends Partial<SamplePresentation> {
  /** The US brand, where it differs. */
  name?: string;
  /** The US wording of the ingredient, where it differs. */
  ingredient?: string;
  /** Null for an announced decision that no dataset has yet. */
  applicationType: 'NDA' | 'BLA' | 'ANDA' | null;
  approvedDaysAgo: number;
  /** Vaccines and cell and gene therapies are in the Purple Book only. */
  category?: 'novel' | 'biosimilar' | 'vaccine' | 'cellGene';
  endStatus?: 'discontinued' | 'revoked';
  /** A biosimilar's. */
  referenceProduct?: string;
  /** The approval of an earlier BLA of this brand, since revoked. */
  revokedLicenceDaysAgo?: number;
  /** A brand that a supplement has added to the BLA. */
  secondBrand?: { name: string; approvedDaysAgo: number };
  supplementDaysAgo?: number[];
  announcements?: SampleAnnouncement[];
  pharmacologicClass?: string;
  diagnostics?: Diagnostic[];
  isLabelMissing?: boolean;
  /** Changes of the label, newest first. */
  revisions?: SampleRevision[];
}

/** An invented medicine. Its presentation serves both regions unless `us` overrides a field. */
export interface SampleMedicine extends SamplePresentation {
  /** Three digits that end its EMA, Union Register and US application numbers. */
  serialNumber: number;
  name: string;
  ingredient: string;
  company: string;
  mechanism?: string;
  eu?: SampleEuProduct;
  us?: SampleUsProduct;
}
