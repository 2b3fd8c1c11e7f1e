import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/api/account';
import { LEGAL_TEXTS } from '@/components/legal/legalTexts';
import { SupportRow } from '@/components/legal/SupportRow';
import { Avatar } from '@/components/photo/Avatar';
import { ExportRow } from '@/components/settings/ExportRow';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { PlanCard } from '@/components/settings/PlanCard';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootStackScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { APP_VERSION } from '@/utils/appConfig';

const DOCUMENT_NAMES = ['disclaimer', 'terms', 'privacy'] as const;

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>) {
  const user = useCurrentUser();

  return (
    <Screen
      header={<ScreenHeader title="Settings" />}
      offlineMessage="Connect to make changes."
      contentStyle={styles.content}
    >
      <ListCard>
        <ListRow
          leading={<Avatar user={user} size={44} />}
          title={user.displayName}
          subtitle={`@${user.handle}`}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListCard>

      {user.role === 'moderator' && (
        <ListCard>
          <ListRow
            icon="shield"
            tone="warning"
            title="Moderation queue"
            subtitle="Review open reports"
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        </ListCard>
      )}

      <SettingsSection title="Plan and today's usage">
        <PlanCard />
      </SettingsSection>

      <SettingsSection title="Notifications">
        <NotificationSettings />
      </SettingsSection>

      <SettingsSection title="Privacy and data">
        <ListCard>
          <ListRow
            icon="block"
            title="Blocked users"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ExportRow />
        </ListCard>
      </SettingsSection>

      <SettingsSection title="About">
        <ListCard>
          <ListRow
            icon="book"
            title="Sources and method"
            onPress={() => navigation.navigate('Sources')}
          />
          {DOCUMENT_NAMES.map((name) => (
            <ListRow
              key={name}
              icon={LEGAL_TEXTS[name].icon}
              title={LEGAL_TEXTS[name].title}
              onPress={() => navigation.navigate('LegalDocument', { document: name })}
            />
          ))}
          <SupportRow />
        </ListCard>
      </SettingsSection>

      <SettingsSection title="Account">
        <ListCard>
          <SignOutRow />
          <ListRow
            icon="trash"
            tone="error"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </SettingsSection>

      <AppText variant="caption" align="center">
        {user.email && `Signed in as ${user.email}\n`}
        Bellyleaf {APP_VERSION}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xs },
});
