import { useCurrentUser } from '@/api/account';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LimitNotice } from '@/components/ui/LimitNotice';
import { Sheet } from '@/components/ui/Sheet';
import type { useSheet } from '@/components/ui/useSheet';

interface AnalysisLimitSheetProps {
  sheet: ReturnType<typeof useSheet>;
  onManualEntry: () => void;
  onAddPhoto: () => void;
  onUpgrade: () => void;
}

export function AnalysisLimitSheet({
  sheet,
  onManualEntry,
  onAddPhoto,
  onUpgrade,
}: AnalysisLimitSheetProps) {
  const { plan } = useCurrentUser();

  return (
    <Sheet
      {...sheet.props}
      title="Log it by hand"
      footer={
        <>
          <Button label="Manual entry" onPress={() => sheet.close(onManualEntry)} />
          <Button
            label="Add a photo first"
            variant="secondary"
            onPress={() => sheet.close(onAddPhoto)}
          />
        </>
      }
    >
      <LimitNotice limitType="analyses" plan={plan} onUpgrade={() => sheet.close(onUpgrade)} />
      <AppText variant="bodySmall">A photo you add now can be analyzed another day.</AppText>
    </Sheet>
  );
}
