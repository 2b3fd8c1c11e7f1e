import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PhotoPermissionSheet } from '@/components/photo/PhotoPermissionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { useSheet } from '@/components/ui/useSheet';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFrequentMeals } from '@/hooks/useJournalMeals';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { type PickedPhoto, usePhotoPicker, useRecoveredPhoto } from '@/hooks/usePhotoPicker';
import { useRemainingAnalysisCount } from '@/hooks/useRemainingAnalysisCount';
import { useStartMealDraft } from '@/hooks/useStartMealDraft';
import { useToday } from '@/hooks/useToday';
import type { PhotoSource } from '@/services';
import { type MealDraft, replacePhoto } from '@/state/meal-drafts/mealDraft';
import { closeRecordSheet, openRecordSheet, useRecordSheetStore } from '@/state/recordSheetStore';
import { formatDay } from '@/utils/dateFormat';

import { AnalysisLimitSheet } from './AnalysisLimitSheet';
import { AnalysisQuota } from './AnalysisQuota';
import { DraftList } from './DraftList';
import { FrequentMeals } from './FrequentMeals';
import { PhotoProgress } from './PhotoProgress';
import { PhotoSourceTiles } from './PhotoSourceTiles';

/** The sheet behind the tab bar's Record button, and the sheets to which it leads. */
export function RecordSheet() {
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const isAtLimit = useRemainingAnalysisCount() === 0;
  const canAnalyze = isOnline && !isAtLimit;
  const frequentMeals = useFrequentMeals();
  const { openDraft, startManualMeal, startPhotoMeal, logMealAgain } = useStartMealDraft();
  const discardDraft = useDiscardDraft();
  const openPaywall = useOpenPaywall();

  const { isOpen, date } = useRecordSheetStore();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const limitSheet = useSheet();
  const [selectedSource, setSelectedSource] = useState<PhotoSource>('camera');
  const [mealIdToDiscard, setMealIdToDiscard] = useState<string | null>(null);
  const pastDate = date === today ? undefined : date;
  const photoPicker = usePhotoPicker('meal', (photo) => handlePhoto(photo, pastDate));

  function closeSheet(afterClose: () => void) {
    deferAction(afterClose);
    closeRecordSheet();
  }

  function handlePhoto(photo: PickedPhoto, mealDate: string | undefined) {
    startPhotoMeal(photo, canAnalyze ? 'Analyzing' : 'ReviewMeal', mealDate);
  }

  function pickPhoto(source: PhotoSource) {
    void photoPicker.pickPhoto(source, { date: pastDate });
  }

  function selectSource(source: PhotoSource) {
    setSelectedSource(source);
    closeSheet(isAtLimit ? limitSheet.open : () => pickPhoto(source));
  }

  function resumeDraft(draft: MealDraft) {
    // An uploaded photo may have a finished analysis, which the server returns without quota.
    const canGetAnalysis = canAnalyze || draft.baseMeal.photoKey !== null;
    openDraft(canGetAnalysis ? draft : { ...draft, routeName: 'ReviewMeal' });
  }

  function startManualEntry() {
    startManualMeal(pastDate);
  }

  useRecoveredPhoto('meal', (photo, target) => {
    if (target.draft) openDraft(replacePhoto(target.draft, photo.path));
    else handlePhoto(photo, target.date);
  });

  return (
    <>
      <Sheet
        visible={isOpen}
        onClose={closeRecordSheet}
        onClosed={runDeferredAction}
        title="Record"
        trailing={<AnalysisQuota />}
      >
        {pastDate && (
          <Notice
            icon="calendar"
            tone="brand"
            message={`Adding to ${formatDay(pastDate, today)}`}
          />
        )}
        {!isOnline && (
          <Notice
            icon="offline"
            message="AI needs a connection. Save a photo now and analyze it later."
          />
        )}
        <DraftList
          onResume={(draft) => closeSheet(() => resumeDraft(draft))}
          onDiscard={(draft) => closeSheet(() => setMealIdToDiscard(draft.baseMeal.id))}
        />
        <PhotoSourceTiles onSelect={selectSource} />
        <ListCard>
          <ListRow
            title="Manual entry"
            subtitle="Type it in, no AI needed"
            icon="edit"
            trailing={null}
            onPress={() => closeSheet(startManualEntry)}
          />
          <ListRow
            title="Gut record"
            subtitle="Only you can see it"
            icon="lock"
            tone="gutData"
            trailing={null}
            onPress={() => closeSheet(() => navigation.navigate('GutRecord', { date: pastDate }))}
          />
        </ListCard>
        <FrequentMeals
          meals={frequentMeals}
          onSelect={(meal) => closeSheet(() => logMealAgain(meal, pastDate))}
        />
      </Sheet>
      {photoPicker.isPicking && <PhotoProgress />}
      <AnalysisLimitSheet
        sheet={limitSheet}
        onManualEntry={startManualEntry}
        onAddPhoto={() => pickPhoto(selectedSource)}
        onUpgrade={() => openPaywall(() => openRecordSheet(date))}
      />
      <PhotoPermissionSheet
        {...photoPicker.permissionSheetProps}
        onManualEntry={startManualEntry}
      />
      <ConfirmSheet
        visible={mealIdToDiscard !== null}
        onClose={() => setMealIdToDiscard(null)}
        title="Discard this draft?"
        message="What you entered in it hasn't been saved."
        confirmLabel="Discard"
        destructive
        onConfirm={() => mealIdToDiscard && discardDraft(mealIdToDiscard)}
      />
    </>
  );
}
