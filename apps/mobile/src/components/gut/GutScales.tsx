import { type Control, useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { createStyleHook, spacing } from '@/theme';
import type { GutRecordFormValues } from '@/utils/gutRecordForm';
import {
  BLOATING_OPTIONS,
  COMFORT_OPTIONS,
  getOptionLabel,
  type ScaleOption,
  STOOL_FORM_OPTIONS,
} from '@/utils/gutRecords';

import { ComfortFace } from './ComfortFace';
import { ScaleField, ScaleTile } from './ScaleField';
import { StoolDrawing } from './StoolDrawing';

// In a narrower window, seven stool tiles in one row would be under 44 pt wide.
const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

interface ScaleProps {
  control: Control<GutRecordFormValues>;
}

function useScale(
  control: Control<GutRecordFormValues>,
  name: 'comfort' | 'stoolForm' | 'bloating',
  options: ScaleOption[],
) {
  const { value, onChange } = useController({ control, name }).field;
  return {
    value,
    toggleValue: (pressedValue: number) => onChange(pressedValue === value ? null : pressedValue),
    fieldProps: {
      valueLabel: value === null ? null : getOptionLabel(options, value),
      onClear: () => onChange(null),
    },
  };
}

function ComfortScale({ control }: ScaleProps) {
  const styles = useStyles();
  const scale = useScale(control, 'comfort', COMFORT_OPTIONS);
  return (
    <ScaleField title="Comfort" {...scale.fieldProps}>
      <View role="radiogroup" aria-label="Comfort" style={styles.comfortTiles}>
        {COMFORT_OPTIONS.map(({ value, label }) => (
          <ScaleTile
            key={value}
            label={label}
            isSelected={value === scale.value}
            onPress={() => scale.toggleValue(value)}
            style={styles.comfortTile}
          >
            <ComfortFace comfort={value} size={36} />
          </ScaleTile>
        ))}
      </View>
    </ScaleField>
  );
}

function StoolFormScale({ control }: ScaleProps) {
  const styles = useStyles();
  const scale = useScale(control, 'stoolForm', STOOL_FORM_OPTIONS);
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <ScaleField title="Stool form" {...scale.fieldProps}>
      <View role="radiogroup" aria-label="Stool form" style={styles.stoolTiles}>
        {STOOL_FORM_OPTIONS.map(({ value, label }) => {
          const color = value === scale.value ? 'gutData' : 'textTertiary';
          return (
            <ScaleTile
              key={value}
              label={`Type ${value}, ${label}`}
              isSelected={value === scale.value}
              onPress={() => scale.toggleValue(value)}
              style={isSingleRow ? styles.stoolTile : styles.wrappedStoolTile}
            >
              <StoolDrawing stoolForm={value} size={34} color={color} />
              <AppText variant="captionStrong" color={color}>
                {value}
              </AppText>
            </ScaleTile>
          );
        })}
      </View>
    </ScaleField>
  );
}

function BloatingScale({ control }: ScaleProps) {
  const scale = useScale(control, 'bloating', BLOATING_OPTIONS);
  return (
    <ScaleField title="Bloating" {...scale.fieldProps}>
      <SegmentedControl
        label="Bloating"
        options={BLOATING_OPTIONS}
        value={scale.value}
        onChange={scale.toggleValue}
      />
    </ScaleField>
  );
}

export function GutScales({ control }: ScaleProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ComfortScale control={control} />
      <StoolFormScale control={control} />
      <BloatingScale control={control} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  comfortTiles: { flexDirection: 'row', gap: 6 },
  comfortTile: { flex: 1, backgroundColor: colors.background },
  stoolTiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -11,
  },
  stoolTile: { flex: 1 },
  wrappedStoolTile: { width: '23%' },
}));
