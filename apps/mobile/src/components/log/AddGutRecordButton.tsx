import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';

export function AddGutRecordButton({ date, isToday }: { date: string; isToday: boolean }) {
  const navigation = useNavigation();
  return (
    <Button
      label={isToday ? 'How does your gut feel?' : 'How did your gut feel?'}
      icon="plus"
      variant="text"
      color="gutData"
      onPress={() => navigation.navigate('GutRecord', { date })}
    />
  );
}
