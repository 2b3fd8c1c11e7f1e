import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/theme';

interface OptionSectionProps<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function OptionSection<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionSectionProps<Value>) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.options}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
