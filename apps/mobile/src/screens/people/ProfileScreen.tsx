import { OwnProfile } from '@/components/people/OwnProfile';

export function ProfileScreen() {
  return <OwnProfile headerVariant="large" />;
}
