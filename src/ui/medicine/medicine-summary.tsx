import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortenCompanyName } from '@/models/company-name';
import { getPrimaryRecord, listOtherBrands } from '@/models/medicine';
import type { MedicineDetail } from '@/models/medicine-detail';
import type { Region } from '@/models/region';

import { AppText, Caption } from '../components/app-text';
import { LongTitle } from '../components/screen';
import { Touchable } from '../components/touchable';
import { openCompany, openIngredient, openTargetSearch } from '../search/links';
import { spacing } from '../tokens';
import { describeMedicineUses } from './medicine-row';

/** The Biomarkers section links to all of them. */
const MAX_TARGET_COUNT = 2;

interface MedicineSummaryProps {
  detail: MedicineDetail;
  titleRegion: Region | undefined;
}

/** What the medicine is for, and links to others with its ingredient, company and targets. */
export function MedicineSummary({
  detail: { medicine, regions },
  titleRegion,
}: MedicineSummaryProps): ReactNode {
  const { name, ingredient, company } = getPrimaryRecord(medicine, titleRegion);
  const uses = describeMedicineUses(medicine, titleRegion, 2);
  const targets = uniq(regions.flatMap(({ profile }) => profile.targets.map((each) => each.name)));
  const links = compact([
    ingredient && { label: ingredient, noun: 'ingredient', open: () => openIngredient(ingredient) },
    company && {
      label: shortenCompanyName(company),
      noun: 'company',
      open: () => openCompany(company),
    },
    ...targets
      .slice(0, MAX_TARGET_COUNT)
      .map((target) => ({ label: target, noun: 'target', open: () => openTargetSearch(target) })),
  ]);
  return (
    <View>
      <LongTitle title={name} />
      {listOtherBrands(medicine, name).map((brand) => (
        <Caption key={brand}>{brand}</Caption>
      ))}
      {uses ? <AppText selectable>{uses}</AppText> : null}
      <View style={styles.links}>
        {links.map(({ label, noun, open }) => (
          <Touchable
            key={`${noun} ${label}`}
            role="link"
            accessibilityHint={`Lists the medicines of this ${noun}`}
            onPress={open}
            style={styles.link}
          >
            <Caption style={styles.linkText}>{label}</Caption>
          </Touchable>
        ))}
        {targets.length > MAX_TARGET_COUNT && (
          <Caption>{`and ${targets.length - MAX_TARGET_COUNT} more`}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    // The 44-point targets extend over the gaps above and below the line.
    marginVertical: -spacing.sm,
  },
  link: { justifyContent: 'center', paddingVertical: spacing.md },
  linkText: { textDecorationLine: 'underline' },
});
