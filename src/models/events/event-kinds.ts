export type BriefSection =
  | 'authorised'
  | 'newUses'
  | 'recommended'
  | 'negativeOrWithdrawn'
  | 'otherOpinions'
  | 'conversions'
  | 'labelChanges'
  | 'newlyConfirmed';

interface EventKindDefinition {
  title: string;
  /** `region` is the colour of the event's region, which means "may be marketed there". */
  tone: 'region' | 'brand' | 'notice' | 'danger' | 'neutral';
  /** Null for a kind that only histories and the watchlist show. */
  section: BriefSection | null;
  /** An event keeps its id when its kind changes within a topic. */
  topic: string;
}

function defineKind(
  title: string,
  tone: EventKindDefinition['tone'],
  section: BriefSection | null,
  topic: string,
): EventKindDefinition {
  return { title, tone, section, topic };
}

/** The topic of a product's or an application's original approval. */
export const APPROVAL_TOPIC = 'approval';

const NEGATIVE = 'negativeOrWithdrawn';

/** A new kind needs only a line here. An older app skips its events. */
export const EVENT_KINDS = {
  approved: defineKind('Approved', 'region', 'authorised', APPROVAL_TOPIC),
  announced: defineKind('Approval announced', 'brand', 'authorised', APPROVAL_TOPIC),
  authorised: defineKind('Authorised', 'region', 'authorised', APPROVAL_TOPIC),
  firstSeenInRegister: defineKind(
    'First seen in the Union Register',
    'region',
    'authorised',
    APPROVAL_TOPIC,
  ),
  typeChange: defineKind('Type of authorisation changed', 'region', 'conversions', 'conversion'),
  traditionalApproval: defineKind('Traditional approval', 'region', 'conversions', 'use'),

  positiveOpinion: defineKind('Positive opinion', 'brand', 'recommended', 'opinion'),
  negativeOpinion: defineKind('Negative opinion', 'danger', NEGATIVE, 'opinion'),
  opinion: defineKind('Opinion, outcome not stated', 'notice', 'otherOpinions', 'opinion'),
  // EMA's table has an opinion date that does not fit the product's authorisation.
  uncertainOpinion: defineKind(
    'Opinion, date or subject uncertain',
    'notice',
    'otherOpinions',
    'opinion',
  ),
  reexamination: defineKind('Under re-examination', 'notice', null, 'reexamination'),

  refused: defineKind('Refused', 'danger', NEGATIVE, 'refusal'),
  completeResponse: defineKind('Complete response letter', 'danger', NEGATIVE, 'refusal'),
  applicationWithdrawn: defineKind('Application withdrawn', 'neutral', NEGATIVE, 'withdrawal'),
  rollingReviewWithdrawn: defineKind(
    'Withdrawn from rolling review',
    'neutral',
    NEGATIVE,
    'withdrawal',
  ),

  actionDateMoved: defineKind('Action date moved', 'notice', null, 'actionDate'),
  outcomeUnknown: defineKind('Outcome unknown', 'neutral', null, 'unknownOutcome'),

  suspended: defineKind('Suspended', 'danger', NEGATIVE, 'suspension'),
  suspensionEnded: defineKind('Listed as authorised again', 'region', null, 'suspensionEnd'),
  withdrawn: defineKind('Withdrawn', 'neutral', NEGATIVE, 'end'),
  expired: defineKind('Expired', 'neutral', NEGATIVE, 'end'),
  lapsed: defineKind('Lapsed', 'neutral', NEGATIVE, 'end'),
  revoked: defineKind('Revoked', 'danger', NEGATIVE, 'end'),
  discontinued: defineKind('Discontinued', 'neutral', null, 'discontinuation'),

  efficacySupplement: defineKind('Efficacy supplement', 'region', 'newUses', 'use'),
  sharedSupplement: defineKind('Efficacy supplement, shared application', 'region', null, 'use'),
  newUseApproved: defineKind('New use approved', 'region', 'newUses', 'use'),
  newUseAnnounced: defineKind('New use announced', 'brand', 'newUses', 'use'),
  newUseAuthorised: defineKind('New use authorised', 'region', 'newUses', 'use'),
  newUseRecommended: defineKind('New use recommended', 'brand', 'recommended', 'useOpinion'),

  // A variation changes an EU authorisation. It is called a new use only when EMA's page says so.
  variationAuthorised: defineKind('Changed indication authorised', 'region', 'newUses', 'use'),
  variationRecommended: defineKind('Change recommended', 'brand', 'recommended', 'useOpinion'),
  variationNegativeOpinion: defineKind('Change not recommended', 'danger', NEGATIVE, 'useOpinion'),
  variationOpinion: defineKind('Opinion on a change', 'notice', 'otherOpinions', 'useOpinion'),
  variationWithdrawn: defineKind(
    'Extension application withdrawn',
    'neutral',
    NEGATIVE,
    'useWithdrawal',
  ),

  indicationsChanged: defineKind('Indications changed', 'notice', 'labelChanges', 'indications'),
  boxedWarningChanged: defineKind('Boxed warning changed', 'danger', 'labelChanges', 'warning'),
  dosingChanged: defineKind('Dosing changed', 'notice', null, 'dosing'),
};

export type EventKind = keyof typeof EVENT_KINDS;

export const EVENT_KIND_NAMES = Object.keys(EVENT_KINDS) as [EventKind, ...EventKind[]];
