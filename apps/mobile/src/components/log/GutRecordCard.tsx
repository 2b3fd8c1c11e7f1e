import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ComfortFace } from '@/components/gut/ComfortFace';
import { StoolDrawing } from '@/components/gut/StoolDrawing';
import { Icon } from '@/components/ui/Icon';
import type { JournalGutRecord } from '@/state/sync-queue/types';
import { createStyleHook } from '@/theme';
import { describeGutValues } from '@/utils/gutRecords';

import { EntryCard } from './EntryCard';

function GutRecordIcon({ record: { comfort, stoolForm } }: { record: JournalGutRecord }) {
  if (comfort !== null) {
    return <ComfortFace comfort={comfort} size={40} />;
  }
  if (stoolForm !== null) {
    return <StoolDrawing stoolForm={stoolForm} size={44} color="gutData" />;
  }
  return <Icon name="document" size={28} color="gutData" />;
}

export function GutRecordCard({ record, caption }: { record: JournalGutRecord; caption: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [title = 'Note', ...otherValues] = describeGutValues(record);

  // The card also appears on the GutRecord screen, which `navigate` would reuse.
  function openRecord() {
    navigation.dispatch(StackActions.push('GutRecord', { recordId: record.id }));
  }

  return (
    <EntryCard
      entry={record}
      image={
        <View style={styles.tile}>
          <GutRecordIcon record={record} />
        </View>
      }
      caption={caption}
      title={title}
      details={otherValues}
      note={record.note}
      isPrivate
      onPress={openRecord}
      onEdit={openRecord}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gutDataTint,
  },
}));
