import { useState, type ReactNode } from 'react';

import { useCounterparts } from '@/hooks/use-counterparts';
import { cleanBrandName } from '@/models/brand';
import { isAuthorisedIn, type Counterparts } from '@/models/counterparts';
import { getPrimaryRecord, type Medicine } from '@/models/medicine';
import type { Region } from '@/models/region';

import { Caption } from '../components/app-text';
import { TextButton } from '../components/button';
import { openMedicine } from '../navigation';
import { describeRegionalStatus } from '../tracking/record-facts';

/** The content of a region's card where `medicine` has no record in `region`. */
export function CounterpartLinks({
  medicine,
  region,
}: {
  medicine: Medicine;
  region: Region;
}): ReactNode {
  const query = useCounterparts(medicine, region);
  if (query.isError)
    return <TextButton label="Search again" icon="refresh" onPress={() => void query.refetch()} />;
  if (!query.data || query.isPlaceholderData) return null;
  const { medicines, hasUsGenerics } = query.data;
  return (
    <>
      <Caption>
        {medicines.length > 0 || hasUsGenerics ? 'No certain match' : 'No matching record'}
      </Caption>
      <CounterpartList counterparts={query.data} region={region} foldedCount={2} />
    </>
  );
}

interface CounterpartListProps {
  counterparts: Counterparts;
  region: Region;
  /** How many products are linked before "Show more". */
  foldedCount: number;
}

/** A combination's parts are offered unless the whole is authorised under another name. */
export function CounterpartList({ counterparts, ...linkProps }: CounterpartListProps): ReactNode {
  const { medicines, parts, hasUsGenerics } = counterparts;
  const isWholeAuthorised = medicines.some((medicine) =>
    isAuthorisedIn(medicine, linkProps.region),
  );
  return (
    <>
      {hasUsGenerics && <Caption>FDA has approved generics with the same ingredients.</Caption>}
      <MedicineLinks {...linkProps} title="Same or related ingredients:" medicines={medicines} />
      {!isWholeAuthorised && (
        <MedicineLinks {...linkProps} title="With one of its ingredients:" medicines={parts} />
      )}
    </>
  );
}

interface MedicineLinksProps extends Omit<CounterpartListProps, 'counterparts'> {
  title: string;
  medicines: Medicine[];
}

function MedicineLinks({ title, medicines, region, foldedCount }: MedicineLinksProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (medicines.length === 0) return null;
  // "Show 1 more" would take the room of the link that it hides.
  const isFolded = !isExpanded && medicines.length > foldedCount + 1;
  return (
    <>
      <Caption>{title}</Caption>
      {(isFolded ? medicines.slice(0, foldedCount) : medicines).map((medicine) => (
        <TextButton
          key={medicine.id}
          label={describeMedicine(medicine, region)}
          icon="next"
          onPress={() => openMedicine(medicine.id, region)}
        />
      ))}
      {isFolded && (
        <TextButton
          label={`Show ${medicines.length - foldedCount} more`}
          icon="expand"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function describeMedicine(medicine: Medicine, region: Region): string {
  const name = cleanBrandName(getPrimaryRecord(medicine, region).name);
  return isAuthorisedIn(medicine, region)
    ? name
    : `${name} (${describeRegionalStatus(medicine, region)})`;
}
