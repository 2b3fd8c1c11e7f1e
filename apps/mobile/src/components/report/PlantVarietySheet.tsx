import { StyleSheet, View } from 'react-native';

import { useCitationsQuery } from '@/api/evidence';
import type { Plant } from '@/api/generated';
import { CitationRow } from '@/components/evidence/CitationRow';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/theme';
import { capitalizeText, formatCount } from '@/utils/text';

const AMERICAN_GUT_CITATION_KEY = 'mcdonald-2018';

function StudyCitation() {
  const citation = useCitationsQuery().data?.find(({ key }) => key === AMERICAN_GUT_CITATION_KEY);
  if (!citation) return null;

  return (
    <ListCard>
      <CitationRow citation={citation} />
    </ListCard>
  );
}

interface PlantVarietySheetProps {
  visible: boolean;
  onClose: () => void;
  plants: Plant[];
}

export function PlantVarietySheet({ visible, onClose, plants }: PlantVarietySheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Why 30 plants?">
      <AppText>
        In the American Gut study (2018), people who ate more than 30 kinds of plants a week had
        more varied gut bacteria than people who ate 10 or fewer. That is an association, not proof
        of cause.
      </AppText>
      <StudyCitation />
      <SectionLabel>{`${formatCount(plants.length, 'plant')} in this report`}</SectionLabel>
      <View style={styles.plants}>
        {plants.map(({ name, icon }) => (
          <Chip
            key={name}
            label={capitalizeText(name)}
            leading={<FoodIcon name={icon} size={18} />}
          />
        ))}
      </View>
      <AppText variant="caption">
        Fruit, vegetables, whole grains, legumes, nuts, seeds, herbs and spices each count once.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plants: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
