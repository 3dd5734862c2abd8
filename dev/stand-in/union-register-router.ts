import { Router } from 'express';
import moment from 'moment';

import type { CalendarDate } from '@/models/calendar-date';
import type { EuRecord } from '@/models/eu/eu-record';
import { getCurrentName } from '@/models/eu/product-names';
import {
  getRegisterSerialNumber,
  REGISTER_LIST_PATH,
  type RegisterList,
} from '@/models/eu/register-list';

const FIRST_SERIAL_NUMBER = 9001;

interface ServedRegister extends RegisterList {
  /** By serial number. The page of any other entry lists no procedure yet. */
  authorisationDates?: Record<string, CalendarDate>;
}

export function createUnionRegisterRouter(getRegister: () => ServedRegister): Router {
  return Router()
    .get(REGISTER_LIST_PATH, (_request, response) => {
      response.type('html').send(renderRegisterList(getRegister()));
    })
    .get('/html/h:serialNumber.htm', ({ params: { serialNumber } }, response, next) => {
      const { entries, authorisationDates } = getRegister();
      if (entries.some(({ euNumber }) => getRegisterSerialNumber(euNumber) === serialNumber)) {
        response.type('html').send(renderProductPage(authorisationDates?.[serialNumber]));
      } else next();
    });
}

function renderProductPage(date: CalendarDate | undefined): string {
  const procedures = date
    ? [{ type: 'Centralised - Authorisation', ema_number: null, decision: { date } }]
    : [];
  return `<script>var dataSet_proc = ${JSON.stringify(procedures)};</script>`;
}

/** The active list that leaves `euRecords` as they are. Its EU numbers are invented. */
export function buildRegisterFromRecords(euRecords: EuRecord[], date: CalendarDate): RegisterList {
  const entries = euRecords
    .filter((record) => record.status === 'authorised' && record.isConfirmedInRegister !== false)
    .map((record, index) => ({
      euNumber: `EU/1/${moment.utc(record.statusDate ?? date).format('YY')}/${FIRST_SERIAL_NUMBER + index}`,
      name: getCurrentName(record.name),
    }));
  return { date, entries };
}

export function renderRegisterList({ date, entries }: RegisterList): string {
  const rows = entries.map(({ euNumber, name }) =>
    JSON.stringify({
      eu_num: { display: euNumber, pre: 'h', id: getRegisterSerialNumber(euNumber) },
      name,
      inn: '',
      indication: '',
      company: '',
    }),
  );
  return [
    '<!DOCTYPE html>',
    '<html lang="en"><head>',
    `<meta name="date" content="${moment.utc(date).format('DD/MM/YYYY')}" />`,
    '<title>Union Register of medicinal products</title>',
    '<script type="text/javascript">',
    'var dataSet = [',
    rows.join(',\r\n'),
    '];',
    '</script>',
    '</head><body></body></html>',
  ].join('\r\n');
}
