import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const COLUMN_WIDTHS = { name: 100, free: 44, premium: 80 };
const MAX_COLUMN_SCALE = 2;

interface ComparisonRowProps {
  children: ReactNode;
  free: ReactNode;
  premium: ReactNode;
}

/** The columns grow with the font. Where they no longer fit, the values wrap below the name. */
export function ComparisonRow({ children, free, premium }: ComparisonRowProps) {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_COLUMN_SCALE);

  return (
    <View style={styles.row}>
      <View style={[styles.name, { flexBasis: COLUMN_WIDTHS.name * scale }]}>{children}</View>
      <View style={styles.values}>
        <View style={[styles.cell, { width: COLUMN_WIDTHS.free * scale }]}>{free}</View>
        <View style={[styles.cell, { width: COLUMN_WIDTHS.premium * scale }]}>{premium}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  name: { flexGrow: 1 },
  values: { flexDirection: 'row', alignItems: 'center' },
  cell: { alignItems: 'center' },
});
