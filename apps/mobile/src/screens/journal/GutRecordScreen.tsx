import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { GutRecordForm } from '@/components/gut/GutRecordForm';
import { PastEntries } from '@/components/gut/PastEntries';
import { EntryPlaceholder } from '@/components/log/EntryPlaceholder';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { useJournalGutRecord } from '@/hooks/useJournalGutRecords';
import { useReturnToLog } from '@/hooks/useReturnToLog';
import type { RootStackScreenProps } from '@/navigation/types';
import { createEntryTime, toLocalDate } from '@/utils/dates';
import { createEmptyFormValues, toFormValues } from '@/utils/gutRecordForm';

function NewGutRecord({ date }: { date?: string }) {
  const returnToLog = useReturnToLog();
  // The identifier is fixed for the screen, so that a double tap on Save makes one record.
  const [recordId] = useState(randomUUID);
  const [defaultValues] = useState(() => createEmptyFormValues(createEntryTime(date)));

  return (
    <GutRecordForm
      title="How's your gut?"
      recordId={recordId}
      defaultValues={defaultValues}
      onSaved={(record) => returnToLog(toLocalDate(record.recordedAt, record.timezoneOffset))}
    >
      <PastEntries />
    </GutRecordForm>
  );
}

function ExistingGutRecord({ recordId }: { recordId: string }) {
  const navigation = useNavigation();
  const { record, ...status } = useJournalGutRecord(recordId);
  const { displayedEntry, deleteEntry } = useEntryDeletion('deleteGutRecord', record);

  if (!displayedEntry) {
    return <EntryPlaceholder {...status} />;
  }
  return (
    <GutRecordForm
      title="Gut record"
      recordId={recordId}
      defaultValues={toFormValues(displayedEntry)}
      onSaved={() => navigation.goBack()}
      onDelete={deleteEntry}
    />
  );
}

export function GutRecordScreen({ route }: RootStackScreenProps<'GutRecord'>) {
  const { recordId, date } = route.params ?? {};
  return recordId ? <ExistingGutRecord recordId={recordId} /> : <NewGutRecord date={date} />;
}
