import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCreateContentReport } from '@/api/contentReports';
import { getErrorMessage } from '@/api/errorMessages';
import { ReportReason, type ReportTargetType, type UserSummary } from '@/api/generated';
import { BlockUserSheet } from '@/components/people/BlockUserSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { triggerHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast, showSuccessToast } from '@/components/ui/toasts';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import { useSheet } from '@/components/ui/useSheet';
import { createTextSchema } from '@/utils/formSchemas';

import { ReasonField } from './ReasonField';
import { TARGET_NAMES } from './reportLabels';

const MAX_NOTE_LENGTH = 300;

const reportSchema = z.object({
  reason: z.enum(ReportReason, 'Choose a reason.'),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

interface ContentReportSheetProps {
  visible: boolean;
  onClose: () => void;
  targetType: ReportTargetType;
  targetId: string;
  /** The reported user, or the author of the reported content. */
  user: UserSummary;
  onBlocked?: () => void;
}

/** Keeps its input while closed, so a parent whose target changes passes `targetId` as `key`. */
export function ContentReportSheet({
  visible,
  onClose,
  targetType,
  targetId,
  user,
  onBlocked,
}: ContentReportSheetProps) {
  const blockSheet = useSheet();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { note: '' },
  });
  const errorMessage = (formState.errors.reason ?? formState.errors.root)?.message;

  // The user can dismiss the sheet while the request is pending.
  const createReport = useCreateContentReport({
    onSuccess: () => (visible ? offerBlock() : showSuccessToast('Report sent')),
    onError: (error) =>
      visible
        ? setError('root', { message: getErrorMessage(error) })
        : showErrorToast("Your report wasn't sent. Please try again."),
  });

  function offerBlock() {
    triggerHaptic('success');
    deferAction(blockSheet.open);
    onClose();
  }

  const submitForm = handleSubmit((values) =>
    createReport.mutate({ targetType, targetId, ...values }),
  );

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        onClosed={runDeferredAction}
        title={`Report ${TARGET_NAMES[targetType]}`}
        endsWithTextInput
        footer={
          <>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            <Button
              label="Send report"
              pending={createReport.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <AppText variant="bodySmall">Your report is anonymous.</AppText>
        <Controller
          control={control}
          name="reason"
          render={({ field }) => <ReasonField value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="What should a moderator know?"
          multiline
          maxCharacters={MAX_NOTE_LENGTH}
        />
      </Sheet>
      <BlockUserSheet
        {...blockSheet.props}
        user={user}
        onBlocked={onBlocked}
        texts={{
          title: 'Thanks for telling us',
          message: `A moderator will review your report. You can also block @${user.handle}, so you won't see each other's profiles, posts or comments.`,
          cancelLabel: 'Done',
        }}
      />
    </>
  );
}
