import { getRegisterPageUrl } from '@/models/eu/register-list';
import { readRegisterPage } from '@/models/eu/register-procedures';

import { registerPageSchema, type RegisterPage } from '../../records/eu/register-page';
import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { createPageDocuments, downloadPages } from './download-pages';
import { emaMedicinesSource } from './ema-medicines';
import { postAuthorisationSource } from './post-authorisation';
import { listPageRequests } from './register-page-queue';
import { unionRegisterSource } from './union-register';

export const unionRegisterPagesSource: Source<RegisterPage> = {
  id: 'union-register-pages',
  rowSchema: registerPageSchema,
  isCumulative: true,
  readerVersion: 2,
  dependsOn: ['ema-medicines', 'union-register', 'ema-post-authorisation'],
  rowDocuments: createPageDocuments<RegisterPage>(readRegisterPage),
  fetchSnapshot: fetchPages,
};

async function fetchPages(context: FetchContext): Promise<Snapshot<RegisterPage>> {
  const { snapshots, today } = context;
  const medicines = snapshots.getRows(emaMedicinesSource);
  const entries = snapshots.getRows(unionRegisterSource);
  if (medicines.length === 0 || entries.length === 0) {
    throw new Error('Product pages cannot be selected without the EMA table and the Register list');
  }
  const pages = snapshots.getRows(unionRegisterPagesSource);
  const variations = snapshots.getRows(postAuthorisationSource);
  const downloads = listPageRequests({ medicines, entries, variations, pages }, today).map(
    ({ serialNumber, wasConditional }) => ({
      url: getRegisterPageUrl(serialNumber),
      readPage: (html: string) => ({
        serialNumber,
        wasConditional,
        readDate: today,
        ...readRegisterPage(html),
      }),
    }),
  );
  return downloadPages<RegisterPage>(
    {
      downloads,
      maxDownloadCount: context.registerPageBudget,
      source: unionRegisterPagesSource,
      getPageKey: ({ serialNumber }) => serialNumber,
    },
    context,
  );
}
