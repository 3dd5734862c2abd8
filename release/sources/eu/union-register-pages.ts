import compact from 'lodash/compact';

import { describeError } from '@/models/error-description';
import { getRegisterPageUrl } from '@/models/eu/register-list';
import { readRegisterPage } from '@/models/eu/register-procedures';
import { registerPageSchema, type RegisterPage } from '../../records/eu/register-page';
import { RequestError } from '@/services/request-error';

import type { Snapshot } from '../snapshot';
import type { FetchContext, Source } from '../source';
import { emaMedicinesSource } from './ema-medicines';
import { listPageRequests, type PageRequest } from './register-page-queue';
import { unionRegisterSource } from './union-register';



export const unionRegisterPagesSource: Source<RegisterPage> = {
  id: 'union-register-pages',
  rowSchema: registerPageSchema,
  isCumulative: true,
  readerVersion: 2,
  dependsOn: ['ema-medicines', 'union-register'],
  rowDocuments: {
    listHashes: (page) => compact([page.documentHash]),
    async rereadRow(page, documents) {
      if (!page.documentHash) return page;
      const bytes = await documents.loadDocument(page.documentHash);
      return { ...page, ...readRegisterPage(new TextDecoder().decode(bytes)) };
    },
  },
  fetchSnapshot: fetchPages,
};

async function fetchPages(context: FetchContext): Promise<Snapshot<RegisterPage>> {
  const { snapshots, today } = context;
  const medicines = snapshots.getRows(emaMedicinesSource);
  const entries = snapshots.getRows(unionRegisterSource);
  if (medicines.length === 0 || entries.length === 0) {
    throw new Error('Product pages cannot be selected without the EMA table and the Register list');
  }
  const pages = new Map(
    snapshots.getRows(unionRegisterPagesSource).map((page) => [page.serialNumber, page]),
  );
  const requests = listPageRequests(medicines, entries, pages, today).slice(
    0,
    context.registerPageBudget,
  );

  const { newPages, rejections } = await downloadPages(requests, context);
  if (newPages.length === 0 && rejections.length > 0) throw new Error(rejections[0]);
  for (const page of newPages) pages.set(page.serialNumber, page);
  return {
    dataDate: today,
    rows: [...pages.values()],
    readCount: pages.size + rejections.length,
    rejections,
  };
}

async function downloadPages(
  requests: PageRequest[],
  context: FetchContext,
): Promise<{ newPages: RegisterPage[]; rejections: string[] }> {
  const newPages: RegisterPage[] = [];
  const rejections: string[] = [];
  for (const [index, { serialNumber, wasConditional }] of requests.entries()) {
    const url = getRegisterPageUrl(serialNumber);
    context.reportProgress(`Union Register page ${index + 1} of ${requests.length}`);
    try {
      const bytes = await context.downloadBytes(url);
      newPages.push({
        serialNumber,
        wasConditional,
        readDate: context.today,
        ...readRegisterPage(new TextDecoder().decode(bytes)),
        documentHash: await context.documents.saveDocument(bytes),
      });
    } catch (error) {
      rejections.push(`${url}: ${describeError(error)}`);
      // A host that throttles or does not answer would fail the remaining pages too.
      if (error instanceof RequestError && error.failure !== 'httpStatus') break;
    }
  }
  return { newPages, rejections };
}

