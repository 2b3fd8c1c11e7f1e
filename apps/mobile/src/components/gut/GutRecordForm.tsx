import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { GutRecordInput } from '@/api/generated';
import { DateTimeField } from '@/components/date-time/DateTimeField';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { triggerHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useSheet } from '@/components/ui/useSheet';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { enqueueOperation } from '@/state/sync-queue/syncQueueStore';
import { spacing } from '@/theme';
import {
  type GutRecordFormValues,
  gutRecordSchema,
  hasGutValue,
  MAX_NOTE_LENGTH,
  toGutRecordInput,
} from '@/utils/gutRecordForm';

import { GutScales } from './GutScales';
import { LinkedMealsField } from './LinkedMealsField';

interface GutRecordFormProps {
  title: string;
  recordId: string;
  defaultValues: GutRecordFormValues;
  onSaved: (input: GutRecordInput) => void;
  /** Adds the Delete button. */
  onDelete?: () => void;
  children?: ReactNode;
}

export function GutRecordForm(props: GutRecordFormProps) {
  const { title, recordId, defaultValues, onSaved, onDelete, children } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gutRecordSchema),
    defaultValues,
    mode: 'onChange',
  });
  const { isDirty, isSubmitted, isSubmitting } = formState;
  const hasValue = useWatch({ control, compute: hasGutValue });
  const guard = useUnsavedChangesGuard(isDirty);
  const deleteSheet = useSheet();

  async function saveRecord(values: GutRecordFormValues) {
    if (!hasGutValue(values)) {
      triggerHaptic('error');
      return;
    }
    const request = toGutRecordInput(values);
    try {
      await enqueueOperation({ type: 'saveGutRecord', entryId: recordId, request });
    } catch {
      showErrorToast("We couldn't save this record. Free up some storage and try again.");
      return;
    }
    showSuccessToast('Gut record saved');
    guard.allowRemoval();
    onSaved(request);
  }

  return (
    <Screen
      header={
        <ScreenHeader trailing={<Badge label="Private · only you" tone="gutData" icon="lock" />} />
      }
      footer={
        <>
          {isSubmitted && !hasValue && (
            <FieldError message="Choose at least one value or add a note." />
          )}
          <Button label="Save" pending={isSubmitting} onPress={handleSubmit(saveRecord)} />
        </>
      }
      contentStyle={styles.content}
    >
      <View>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <Controller
          control={control}
          name="time"
          render={({ field }) => (
            <DateTimeField label="Date and time" value={field.value} onChange={field.onChange} />
          )}
        />
        <GutScales control={control} />
      </View>
      <LinkedMealsField control={control} />
      <View style={styles.note}>
        <SectionLabel>Note</SectionLabel>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          hideLabel
          placeholder="Add a note"
          maxCharacters={MAX_NOTE_LENGTH}
          multiline
        />
      </View>
      {onDelete && (
        <Button
          label="Delete record"
          icon="trash"
          variant="text"
          color="error"
          onPress={deleteSheet.open}
        />
      )}
      {children}
      <ConfirmSheet {...guard.sheetProps} />
      <ConfirmSheet
        {...deleteSheet.props}
        title="Delete this record?"
        message="This can't be undone. Linked meals stay in your Log."
        confirmLabel="Delete"
        destructive
        onConfirm={() => {
          guard.allowRemoval();
          onDelete?.();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  note: { gap: spacing.sm, marginTop: spacing.xs },
});
