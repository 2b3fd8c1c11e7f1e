import { OwnProfile } from './OwnProfile';

export function ProfileScreen() {
  return <OwnProfile headerVariant="large" />;
}
