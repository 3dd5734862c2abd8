import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { partialDateSchema } from '@/models/live/partial-date';
import { trialStatusSchema, type Trial } from '@/models/live/trial';

import { optionalDateSchema, optionalTextSchema, requiredTextSchema } from './wire-format';

/** The registry's names for the fields that `trialWireSchema` reads. */
export const TRIAL_FIELDS = [
  'NCTId',
  'BriefTitle',
  'Phase',
  'OverallStatus',
  'Condition',
  'InterventionName',
  'LeadSponsorName',
  'StartDate',
  'StartDateType',
  'PrimaryCompletionDate',
  'PrimaryCompletionDateType',
  'LastUpdatePostDate',
];

const dateStructSchema = z
  .object({ date: partialDateSchema, type: z.string().optional() })
  .transform(({ date, type }) => ({ date, isEstimated: type === 'ESTIMATED' }))
  .nullable()
  .catch(null);

const namedEntitySchema = z.object({ name: optionalTextSchema });

const protocolSchema = z.object({
  identificationModule: z.object({ nctId: requiredTextSchema, briefTitle: requiredTextSchema }),
  statusModule: z.object({
    overallStatus: trialStatusSchema.catch('UNKNOWN'),
    startDateStruct: dateStructSchema,
    primaryCompletionDateStruct: dateStructSchema,
    lastUpdatePostDateStruct: z.object({ date: optionalDateSchema }).optional(),
  }),
  designModule: z.object({ phases: z.array(z.string()).optional() }).optional(),
  conditionsModule: z.object({ conditions: z.array(optionalTextSchema).optional() }).optional(),
  armsInterventionsModule: z
    .object({ interventions: z.array(namedEntitySchema).optional() })
    .optional(),
  sponsorCollaboratorsModule: z.object({ leadSponsor: namedEntitySchema.optional() }).optional(),
});

/** A study of the registry; null unless it is in phase 3 or 4. */
export const trialWireSchema = z
  .object({ protocolSection: protocolSchema })
  .transform(({ protocolSection }) => createTrial(protocolSection));

function createTrial(protocol: z.infer<typeof protocolSchema>): Trial | null {
  const phase = getLateStagePhase(protocol.designModule?.phases ?? []);
  if (!phase) return null;

  const { identificationModule, statusModule } = protocol;
  const interventions = protocol.armsInterventionsModule?.interventions ?? [];
  return {
    type: 'trial',
    id: identificationModule.nctId,
    title: identificationModule.briefTitle,
    phase,
    status: statusModule.overallStatus,
    conditions: uniq(compact(protocol.conditionsModule?.conditions)),
    interventions: uniq(compact(interventions.map(({ name }) => name))),
    sponsor: protocol.sponsorCollaboratorsModule?.leadSponsor?.name ?? null,
    start: statusModule.startDateStruct,
    primaryCompletion: statusModule.primaryCompletionDateStruct,
    lastUpdateDate: statusModule.lastUpdatePostDateStruct?.date ?? null,
  };
}

function getLateStagePhase(phases: string[]): Trial['phase'] | null {
  if (phases.includes('PHASE4')) return '4';
  if (!phases.includes('PHASE3')) return null;
  return phases.includes('PHASE2') ? '2/3' : '3';
}
