import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortenCompanyName } from '@/models/company-name';
import type { ListedRecord } from '@/models/medicine';

import { Caption } from '../components/app-text';
import { joinDetails } from '../formatting';
import { useIsLargeText } from '../theme';

interface ProductDetailProps {
  record: Pick<ListedRecord['record'], 'ingredient' | 'company'>;
  /** A number or a date, which is never shortened. */
  suffix?: string | null;
}

/** A row's detail on one line: "ostarixibat · Corvale Pharma · opinion 12 Nov 2026". */
export function ProductDetail({
  record: { ingredient, company },
  suffix,
}: ProductDetailProps): ReactNode {
  const isLargeText = useIsLargeText();
  const parts = [
    { text: ingredient, style: styles.name },
    { text: company && shortenCompanyName(company), style: styles.name },
    { text: suffix, style: styles.suffix },
  ].filter(({ text }) => text);
  if (isLargeText) return <Caption>{joinDetails(...parts.map(({ text }) => text))}</Caption>;
  return (
    <View style={styles.line}>
      {parts.map(({ text, style }, index) => (
        <Caption key={index} numberOfLines={1} style={style}>
          {index > 0 ? `\u00a0· ${text}` : text}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
