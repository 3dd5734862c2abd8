import groupBy from 'lodash/groupBy';
import intersectionBy from 'lodash/intersectionBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { removeBiologicSuffix } from '@/models/ingredient';
import { groupLinkedItems } from '@/models/linked-groups';
import { foldText } from '@/models/text-folding';

import { isExtensionOf } from '../../filings/extension';
import type { DateStatement, MedicineName } from '../../filings/statement';
import type { Filing } from '../../sources/sec/filing';

/** One statement of an action date, with the filing that makes it. */
export interface DateReport extends DateStatement {
  filing: Filing;
}

/** Equal for "NV-204" and "nv204". */
export function getNameKey(name: string): string {
  return foldText(removeBiologicSuffix(name)).replaceAll(' ', '');
}

export function haveSharedName(firstNames: string[], secondNames: string[]): boolean {
  return intersectionBy(firstNames, secondNames, getNameKey).length > 0;
}

/** Brands first, and then the latest filing's name first, since a proposed name may change. */
export function listReportedNames(reports: DateReport[]): string[] {
  const names = sortBy(listTypedNames([...reports].reverse()), ({ type }) => type !== 'brand');
  return uniqBy(
    names.map(({ text, type }) => (type === 'ingredient' ? text.toLowerCase() : text)),
    getNameKey,
  );
}

export function haveSharedFiler(first: DateReport[], second: DateReport[]): boolean {
  return intersectionBy(first, second, (report) => report.filing.cik).length > 0;
}

export function listDateReports(filings: Filing[]): DateReport[] {
  const namedReports = filings.flatMap(
    (filing) => filing.statements?.dates.map((statement) => ({ ...statement, filing })) ?? [],
  );
  return [...namedReports, ...filings.flatMap((filing) => nameExtensions(filing, namedReports))];
}

/** Groups the reports of one date for one medicine, each group oldest first. */
export function groupReports(reports: DateReport[]): DateReport[][] {
  return Object.values(groupBy(reports, 'date'))
    .flatMap((sameDateReports) => {
      const namedGroups = groupLinkedItems(sameDateReports, (first, second) =>
        haveSharedName(listFirstWords(first), listFirstWords(second)),
      );
      return groupLinkedItems(namedGroups, areComplementary).flatMap((groups) =>
        groups.every((group) =>
          groups.every((other) => other === group || areComplementary(group, other)),
        )
          ? [groups.flat()]
          : groups,
      );
    })
    .map(sortReports);
}

/** Oldest first. */
export function sortReports(reports: DateReport[]): DateReport[] {
  return sortBy(reports, 'filing.filedDate', 'filing.url');
}

/** A headline may shorten a name of two words. */
function listFirstWords({ names }: DateReport): string[] {
  return names.map(({ text }) => text.replace(/ .*/, ''));
}

function listTypedNames(reports: DateReport[]): MedicineName[] {
  return reports.flatMap((report) => report.names);
}

/** One filer's code and brand with the same date are one medicine, but its two brands are not. */
function areComplementary(first: DateReport[], second: DateReport[]): boolean {
  const sharedTypes = intersectionBy(listTypedNames(first), listTypedNames(second), 'type');
  return sharedTypes.length === 0 && haveSharedFiler(first, second);
}

/** An extension that names no medicine is of the filer's only review that it fits. */
function nameExtensions(filing: Filing, namedReports: DateReport[]): DateReport[] {
  return (filing.statements?.unnamedExtensions ?? []).flatMap((extension) => {
    const ownReports = namedReports.filter((report) => report.filing.cik === filing.cik);
    const [group = [], ...otherGroups] = groupReports(
      ownReports.filter((report) => isExtensionOf(extension, report.date)),
    );
    const namesOnNewDate = listReportedNames(
      ownReports.filter(({ date }) => date === extension.date),
    );
    const isOfOtherMedicine =
      namesOnNewDate.length > 0 && !haveSharedName(namesOnNewDate, listReportedNames(group));
    const extendedReport = group.at(-1);
    if (!extendedReport || otherGroups.length > 0 || isOfOtherMedicine) return [];
    return { ...extendedReport, ...extension, news: 'extension', filing };
  });
}
