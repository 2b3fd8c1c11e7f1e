import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUsageQuery } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { QuotaBadge } from '@/components/ui/QuotaBadge';
import { Sheet } from '@/components/ui/Sheet';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { spacing } from '@/theme';
import { MEDICAL_DISCLAIMER } from '@/utils/disclaimer';

import { ExplanationContent } from './ExplanationContent';

interface ExplanationSheetProps {
  /** The ingredient to explain; null closes the sheet. */
  ingredient: { name: string; ingredientKey: string | null } | null;
  onClose: () => void;
}

export function ExplanationSheet({
  ingredient: selectedIngredient,
  onClose,
}: ExplanationSheetProps) {
  const openPaywall = useOpenPaywall();
  const { deferAction, runDeferredAction } = useDeferredAction();
  // Reopens the sheet after an upgrade, with the ingredient that the limit had blocked.
  const [resumedIngredient, setResumedIngredient] = useState<typeof selectedIngredient>(null);
  const ingredient = selectedIngredient ?? resumedIngredient;

  function closeSheet() {
    setResumedIngredient(null);
    onClose();
  }

  function startUpgrade() {
    deferAction(() => openPaywall(() => setResumedIngredient(ingredient)));
    closeSheet();
  }

  return (
    <Sheet
      visible={ingredient !== null}
      onClose={closeSheet}
      onClosed={runDeferredAction}
      footer={<ExplanationFooter />}
    >
      {ingredient && (
        <ExplanationContent
          name={ingredient.name}
          knownKey={ingredient.ingredientKey}
          onUpgrade={startUpgrade}
        />
      )}
      {/* A long explanation fills the window and leaves no backdrop to press. */}
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          label="Close explanation"
          variant="plain"
          color="textSecondary"
          onPress={closeSheet}
        />
      </View>
    </Sheet>
  );
}

function ExplanationFooter() {
  const { data: usage } = useUsageQuery();

  return (
    <View style={styles.footer}>
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.disclaimer}>
        {MEDICAL_DISCLAIMER}
      </AppText>
      <QuotaBadge usage={usage?.explanations} />
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  disclaimer: { flexGrow: 1, flexBasis: 150 },
});
