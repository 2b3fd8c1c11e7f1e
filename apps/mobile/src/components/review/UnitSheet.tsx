import type { Unit } from '@/api/generated';
import { triggerHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

const UNIT_OPTIONS: { unit: Unit; title: string; subtitle: string }[] = [
  { unit: 'g', title: 'Grams', subtitle: 'Gives the closest estimate' },
  { unit: 'ml', title: 'Milliliters', subtitle: 'For drinks, soups and oils' },
  { unit: 'piece', title: 'Pieces', subtitle: 'Like one egg or one slice' },
  { unit: 'serving', title: 'Servings', subtitle: 'A typical portion' },
];

interface UnitSheetProps {
  visible: boolean;
  onClose: () => void;
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitSheet({ visible, onClose, value, onChange }: UnitSheetProps) {
  function selectUnit(unit: Unit) {
    triggerHaptic('selection');
    onChange(unit);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="Unit">
      <ListCard>
        {UNIT_OPTIONS.map(({ unit, ...texts }) => (
          <ListRow
            key={unit}
            {...texts}
            trailing={unit === value ? <Icon name="check" color="brand" strokeWidth={2.4} /> : null}
            onPress={() => selectUnit(unit)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
