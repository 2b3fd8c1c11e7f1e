import { View } from 'react-native';

import { createStyleHook, MIN_TOUCH_TARGET, spacing } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { triggerHaptic } from './haptics';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps) {
  const styles = useStyles();

  function toggleChecked() {
    triggerHaptic('selection');
    onChange(!checked);
  }

  return (
    <View style={styles.container}>
      <PressableScale
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onPress={toggleChecked}
        style={styles.row}
      >
        <View
          style={[styles.box, Boolean(error) && styles.invalidBox, checked && styles.checkedBox]}
        >
          {checked && <Icon name="check" size={20} color="background" strokeWidth={2.6} />}
        </View>
        <AppText variant="bodySmallStrong" style={styles.label}>
          {label}
        </AppText>
      </PressableScale>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.xs },
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textTertiary,
    backgroundColor: colors.surface,
  },
  checkedBox: { borderColor: colors.brand, backgroundColor: colors.brand },
  invalidBox: { borderColor: colors.error },
  label: { flex: 1 },
}));
