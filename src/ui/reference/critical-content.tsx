import { useState, type ReactNode } from 'react';

import type { FilterState } from '@/hooks/filter-store';
import type { ListState } from '@/hooks/list-state';
import { CRITICAL_LIST_URL, type CriticalEntry } from '@/models/critical-entry';
import { describeUses } from '@/models/use-summary';

import { ExternalLink } from '../components/external-link';
import { ListRow } from '../components/list-row';
import { SearchField } from '../components/search-field';
import { Sheet } from '../components/sheet';
import { Column } from '../components/stacks';
import type { TagProps } from '../components/tag';
import { formatCount, formatMatchCount, joinDetails } from '../formatting';
import { openMedicine } from '../navigation';
import { ReleaseListScreen } from '../release/release-list-screen';

interface CriticalContentProps extends FilterState<'critical'> {
  list: ListState<CriticalEntry> & { totalCount: number | undefined };
}

export function CriticalContent({ list, filters, updateFilters }: CriticalContentProps): ReactNode {
  const [listedEntry, setListedEntry] = useState<CriticalEntry | null>(null);

  function openEntry(entry: CriticalEntry): void {
    const [firstProduct, secondProduct] = entry.products;
    if (firstProduct && !secondProduct) openMedicine(firstProduct.medicineId);
    else setListedEntry(entry);
  }

  return (
    <>
      <ReleaseListScreen
        countText={formatMatchCount(list.items?.length, list.totalCount, 'EU entries')}
        coverage="The Union list names substances. A linked product may use another route."
        details={<ExternalLink label="EMA’s list" url={CRITICAL_LIST_URL} />}
        sourceIds={['critical-medicines']}
        list={list}
        getKey={(entry) => joinDetails(entry.atcCode, entry.substance, entry.route)}
        getSectionTitle={(entry) => entry.groupHeading ?? ''}
        renderItem={(entry) => (
          <ListRow
            title={entry.substance}
            subtitle={joinDetails(entry.atcCode, entry.route && shortenRoutes(entry.route))}
            date={{ value: entry.inclusionDate, caption: 'listed' }}
            tags={[getProductsTag(entry)]}
            onPress={entry.products.length > 0 ? () => openEntry(entry) : undefined}
          />
        )}
        emptyState={{ icon: 'critical', message: 'No entry of the Union list matches.' }}
      >
        <SearchField
          label="Substance, brand or ATC code"
          value={filters.search}
          onChange={(search) => updateFilters({ search })}
        />
      </ReleaseListScreen>
      {listedEntry && <ProductsSheet entry={listedEntry} onClose={() => setListedEntry(null)} />}
    </>
  );
}

function ProductsSheet({
  entry,
  onClose,
}: {
  entry: CriticalEntry;
  onClose: () => void;
}): ReactNode {
  function openProduct(medicineId: string): void {
    onClose();
    openMedicine(medicineId);
  }

  return (
    <Sheet title={entry.substance} onClose={onClose}>
      <Column gap="xxs">
        {entry.products.map(({ medicineId, name, company, useSummary }) => (
          <ListRow
            key={medicineId}
            title={name}
            use={describeUses(useSummary)}
            subtitle={company ?? ''}
            onPress={() => openProduct(medicineId)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** "intravenous use, oral use" becomes "intravenous, oral". */
function shortenRoutes(routes: string): string {
  return routes.replace(/ use(?=,|$)/g, '');
}

function getProductsTag({ products }: CriticalEntry): TagProps {
  const [firstProduct] = products;
  if (!firstProduct) return { label: 'No centrally authorised product' };
  return {
    label: products.length === 1 ? firstProduct.name : formatCount(products.length, 'product'),
    tone: 'EU',
  };
}
