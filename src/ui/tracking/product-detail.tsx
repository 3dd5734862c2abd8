import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortenCompanyName } from '@/models/company-name';
import type { ListedRecord } from '@/models/medicine';

import { Caption } from '../components/app-text';
import { joinDetails } from '../formatting';
import { useIsLargeText } from '../theme';
import { describeProduct } from './product-line';

// Leaves room for the start of the company's name.
const INGREDIENT_LENGTH_BESIDE_SUFFIX = 18;

interface ProductDetailProps {
  record: ListedRecord['record'];
  /** A number or a date, which is never shortened. */
  suffix?: string | null;
}

/** A row's detail on one line: "ostarixibat · Corvale Pharma · opinion 12 Nov". */
export function ProductDetail({ record, suffix }: ProductDetailProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    const company = record.company && shortenCompanyName(record.company);
    return <Caption>{joinDetails(record.ingredient, company, suffix)}</Caption>;
  }
  const product = describeProduct(record, suffix ? INGREDIENT_LENGTH_BESIDE_SUFFIX : undefined);
  if (!product || !suffix) return <Caption numberOfLines={1}>{product || suffix}</Caption>;
  return (
    <View style={styles.line}>
      <Caption numberOfLines={1}>{product}</Caption>
      <Caption style={styles.suffix}>{`\u00a0· ${suffix}`}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  suffix: { flexShrink: 0 },
});
