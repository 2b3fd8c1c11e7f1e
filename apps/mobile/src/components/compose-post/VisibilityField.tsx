import { StyleSheet, View } from 'react-native';

import type { Visibility } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/theme';

const OPTIONS = [
  { value: 'public', label: 'Public' },
  { value: 'followers', label: 'Followers' },
] as const;

const DESCRIPTIONS: Record<Visibility, string> = {
  public: 'Everyone on Bellyleaf can see this post.',
  followers: 'Only your followers see it. Anyone can follow you.',
};

interface VisibilityFieldProps {
  value: Visibility;
  onChange: (value: Visibility) => void;
}

export function VisibilityField({ value, onChange }: VisibilityFieldProps) {
  return (
    <View style={styles.field}>
      <SegmentedControl
        label="Who can see this"
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption" style={styles.description}>
        {DESCRIPTIONS[value]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  description: { paddingHorizontal: spacing.xs },
});
