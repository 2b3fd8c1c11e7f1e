import { ActionMenuSheet, type MenuAction } from '@/components/ui/ActionMenuSheet';
import type { PhotoSource } from '@/services';

interface PhotoMenuSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  onSelectSource: (source: PhotoSource) => void;
  /** Adds the Remove action. */
  onRemove?: () => void;
}

export function PhotoMenuSheet({ onSelectSource, onRemove, ...sheetProps }: PhotoMenuSheetProps) {
  const actions: MenuAction[] = [
    { label: 'Take a photo', icon: 'camera', onPress: () => onSelectSource('camera') },
    { label: 'Choose from library', icon: 'image', onPress: () => onSelectSource('library') },
  ];
  if (onRemove) {
    actions.push({ label: 'Remove photo', icon: 'trash', destructive: true, onPress: onRemove });
  }

  return <ActionMenuSheet {...sheetProps} actions={actions} />;
}
