import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { hasErrorCode } from '@/api/errors';
import { useIngredientCatalog } from '@/api/ingredients';
import { AnalysisFailureMessage } from '@/components/analysis/AnalysisFailureMessage';
import {
  getAnalysisFailure,
  OFFLINE_FAILURE,
  PHOTO_FAILURE_CODES,
} from '@/components/analysis/analysisFailures';
import { AnalysisProgress } from '@/components/analysis/AnalysisProgress';
import { ScanLine } from '@/components/analysis/ScanLine';
import { Photo } from '@/components/photo/Photo';
import { PhotoButton } from '@/components/review/PhotoButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { triggerHaptic } from '@/components/ui/haptics';
import { LimitNotice } from '@/components/ui/LimitNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDraftAnalysis } from '@/hooks/useDraftAnalysis';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import type { RootStackScreenProps } from '@/navigation/types';
import { applyAnalysis, type MealDraft } from '@/state/meal-drafts/mealDraft';
import { updateDraft, useDraft } from '@/state/meal-drafts/mealDraftStore';
import { radius, spacing } from '@/theme';

const MUTATION_CALLBACKS = { onError: () => triggerHaptic('error') };

export function AnalyzingScreen({ route }: RootStackScreenProps<'Analyzing'>) {
  const draft = useDraft(route.params.mealId);

  // The key starts a new analysis for another meal or photo.
  return draft && <DraftAnalysis key={`${draft.baseMeal.id}/${draft.localPhoto}`} draft={draft} />;
}

function DraftAnalysis({ draft: { baseMeal, localPhoto, analysis } }: { draft: MealDraft }) {
  const mealId = baseMeal.id;
  const navigation = useNavigation<RootStackScreenProps<'Analyzing'>['navigation']>();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const openPaywall = useOpenPaywall();
  const { plan } = useCurrentUser();
  const { data: foods } = useIngredientCatalog();
  const { mutate: analyzePhoto, error } = useDraftAnalysis(mealId);
  const isAtLimit = hasErrorCode(error, 'quota_exceeded');
  const isPhotoUnusable = hasErrorCode(error, ...PHOTO_FAILURE_CODES);
  const isRetryPrimary = isOnline && !isAtLimit && !isPhotoUnusable;

  useEffect(() => {
    analyzePhoto(undefined, MUTATION_CALLBACKS);
  }, [analyzePhoto]);

  useEffect(() => {
    // `replace` acts on the top screen, which a post link can make another one.
    if (analysis && isFocused) {
      triggerHaptic('success');
      updateDraft(mealId, (currentDraft) => applyAnalysis(currentDraft, analysis, foods));
      navigation.replace('ReviewMeal', { mealId });
    }
  }, [analysis, foods, isFocused, mealId, navigation]);

  function retryAnalysis() {
    analyzePhoto(undefined, MUTATION_CALLBACKS);
  }

  function startManualEntry() {
    updateDraft(mealId, () => ({ routeName: 'ReviewMeal' }));
    navigation.replace('ReviewMeal', { mealId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          trailing={
            error && !isAtLimit && <Badge label="Analysis failed" tone="error" icon="error" />
          }
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label="Manual entry"
            variant={isRetryPrimary ? 'secondary' : 'primary'}
            onPress={startManualEntry}
            style={styles.button}
          />
          {error && !isAtLimit && (
            <Button
              label="Try again"
              variant={isRetryPrimary ? 'primary' : 'secondary'}
              disabled={!isOnline}
              onPress={retryAnalysis}
              style={styles.button}
            />
          )}
        </View>
      }
      offlineMessage="AI needs a connection."
      contentStyle={styles.content}
    >
      <View style={styles.photoFrame}>
        <Photo
          photoKey={baseMeal.photoKey}
          photoPath={localPhoto}
          accessibilityLabel="Your meal photo"
          style={StyleSheet.absoluteFill}
        />
        {!error && <ScanLine />}
        {isPhotoUnusable && <PhotoButton mealId={mealId} action="replace" />}
      </View>
      {!error && <AnalysisProgress isUploaded={baseMeal.photoKey !== null} />}
      {error && !isAtLimit && (
        <AnalysisFailureMessage {...(isOnline ? getAnalysisFailure(error) : OFFLINE_FAILURE)} />
      )}
      {isAtLimit && (
        <LimitNotice
          limitType="analyses"
          plan={plan}
          onUpgrade={() => openPaywall(retryAnalysis)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  photoFrame: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 440,
    alignItems: 'flex-end',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.photo,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: 120 },
});
