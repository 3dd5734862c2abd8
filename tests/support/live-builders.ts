import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import type { LiveList, LiveQuery } from '@/models/live/live-query';
import { createHttpClient } from '@/services/http-client';
import { createLiveSearch } from '@/services/live/live-search';
import { createOpenFdaRouter, type OpenFdaData } from '@dev/stand-in/open-fda/open-fda-router';
import {
  createTrialRegistryRouter,
  type TrialRegistryData,
} from '@dev/stand-in/trial-registry/trial-registry-router';

export function buildLiveQuery(list: LiveList, overrides: Partial<LiveQuery> = {}): LiveQuery {
  return { list, term: '', status: null, ...overrides };
}

export function buildWireClearance(overrides: object = {}) {
  return {
    k_number: 'K269001',
    device_name: 'Fluvenna Infusion Pump',
    applicant: 'Halvern Medical Systems AB',
    decision_code: 'SESE',
    decision_date: '2026-11-20',
    ...overrides,
  };
}

export function buildWirePma(overrides: object = {}) {
  return {
    pma_number: 'P260901',
    supplement_number: '',
    trade_name: 'Aurevalve Mitral System',
    decision_code: 'APPR',
    decision_date: '2026-11-20',
    ...overrides,
  };
}

export function buildWireRecall(overrides: object = {}) {
  return {
    recall_number: 'Z-9001-2027',
    event_id: '990001',
    product_type: 'Devices',
    product_description: 'Fluvenna Administration Set',
    classification: 'Class II',
    report_date: '20261118',
    ...overrides,
  };
}

export function buildWireStudy(modules: object = {}) {
  return {
    protocolSection: {
      identificationModule: { nctId: 'NCT99000001', briefTitle: 'A Study of Velmatinib' },
      statusModule: { overallStatus: 'RECRUITING' },
      designModule: { phases: ['PHASE3'] },
      ...modules,
    },
  };
}

export function buildOpenFdaReply(results: unknown[], total = results.length) {
  return { meta: { last_updated: '2026-11-30', results: { total } }, results };
}

/** The real clients, over an HTTP client that answers every request with `reply`. */
export function createLiveSearchWithReply(reply: unknown) {
  return createLiveSearch({ getJson: async () => reply }, { openFdaUrl: '', trialRegistryUrl: '' });
}

/** Serves both stand-ins on a loopback port for the duration of the test file. */
export function setUpProviders(data: Partial<OpenFdaData & TrialRegistryData>) {
  const getData = () => ({ dataDate: '2026-11-30', records: {}, studies: [], ...data });
  const app = express().use(createOpenFdaRouter(getData), createTrialRegistryRouter(getData));
  let server: Server;

  beforeAll(async () => {
    server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
  });
  afterAll(() => once(server.close(), 'close'));

  const getUrl = () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    getUrl,
    sendRequest: (path: string, parameters: Record<string, string>) =>
      fetch(`${getUrl()}/${path}?${new URLSearchParams(parameters)}`),
    getLiveSearch: () =>
      createLiveSearch(createHttpClient(fetch), {
        openFdaUrl: getUrl(),
        trialRegistryUrl: getUrl(),
      }),
  };
}
