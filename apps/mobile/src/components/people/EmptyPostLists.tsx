import { useNavigation } from '@react-navigation/native';

import type { UserPostList } from '@/api/postCache';
import { StateView } from '@/components/ui/StateView';
import { openRecordSheet } from '@/state/recordSheetStore';

const TITLES: Record<UserPostList, string> = {
  posts: 'No posts yet',
  save: 'Nothing saved yet',
  want: 'Nothing on the list yet',
};

const OWN_MESSAGES: Record<UserPostList, string> = {
  posts: 'Meals you share show up here.',
  save: 'Tap the bookmark on a post to keep it here.',
  want: 'Tap “Want to eat” on a post to collect ideas here.',
};

const OTHER_USER_MESSAGES: Record<UserPostList, string> = {
  posts: 'Meals they share show up here.',
  save: 'Posts they save show up here.',
  want: 'Meals they want to eat show up here.',
};

export function OwnEmptyList({ list }: { list: UserPostList }) {
  const navigation = useNavigation();
  const action =
    list === 'posts'
      ? { label: 'Record a meal', onPress: () => openRecordSheet() }
      : {
          label: 'Browse the feed',
          onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
        };

  return <StateView title={TITLES[list]} message={OWN_MESSAGES[list]} action={action} />;
}

export function OtherUserEmptyList({ list }: { list: UserPostList }) {
  return <StateView title={TITLES[list]} message={OTHER_USER_MESSAGES[list]} />;
}
