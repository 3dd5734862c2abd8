import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import type { CountedListState } from '@/hooks/list-state';
import { shortenCompanyName } from '@/models/company-name';
import { removeBiologicSuffix } from '@/models/ingredient';
import type { GroupMember, MedicineGroup } from '@/storage/release/search/group-repository';

import type { RowDate } from '../components/list-row';
import { LongTitle } from '../components/screen';
import { formatCount } from '../formatting';
import { MedicineRow } from '../medicine/medicine-row';
import { ReleaseListScreen } from '../release/release-list-screen';

const TEXTS = {
  company: {
    coverage:
      'The medicines that FDA or EMA lists under any spelling of this company’s name. A subsidiary with another name has its own list.',
    emptyMessage: 'No medicine is listed under this company. Search for its name on Home.',
  },
  substance: {
    coverage:
      'The medicines with the same active ingredients, as any salt and under either region’s name. US generics and national EU authorisations are not listed.',
    emptyMessage: 'No medicine is listed with this ingredient. Search for its name on Home.',
  },
};

/** The medicines of one company or one ingredient. */
export function GroupContent({
  group,
  list,
}: {
  group: MedicineGroup;
  list: CountedListState<GroupMember>;
}): ReactNode {
  const { coverage, emptyMessage } = TEXTS[group.field];
  return (
    <ReleaseListScreen
      countText={
        list.matchCount ? `${formatCount(list.matchCount, 'medicine')}, newest first` : undefined
      }
      coverage={coverage}
      sourceIds={['drugs-fda', 'ema-medicines']}
      list={list}
      getKey={({ medicine }) => medicine.id}
      renderItem={(member) => (
        <MedicineRow
          medicine={member.medicine}
          titleRegion={member.region}
          date={getRowDate(member)}
        />
      )}
      emptyState={{ icon: 'search', message: emptyMessage }}
    >
      <LongTitle title={getGroupTitle(group)} headerButtonCount={2} />
    </ReleaseListScreen>
  );
}

export function getGroupTitle({ field, name }: MedicineGroup): string {
  return field === 'company' ? shortenCompanyName(name) : upperFirst(removeBiologicSuffix(name));
}

function getRowDate({ medicine: { eu }, region, date }: GroupMember): RowDate | undefined {
  if (date === null) return undefined;
  if (region === 'US') return { value: date, caption: 'US approval' };
  if (date === eu?.authorisationDate) return { value: date, caption: 'EU authorised' };
  return {
    value: date,
    caption: date === eu?.firstSeenInRegisterDate ? 'first seen' : 'EU opinion',
  };
}
