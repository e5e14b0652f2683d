import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { centeredContent, spacing } from '#styles/spacing.js'
import { LegalLinks } from '#views/components/account/legal-links.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { PageTitle } from '#views/components/common/page-title.js'
import { ScrollPage } from '#views/components/common/scroll-page.js'
import { ProfileSummary } from '#views/components/settings/profile-summary.js'
import { RecordingSection } from '#views/components/settings/recording-section.js'
import { SignOutControl } from '#views/components/settings/sign-out-control.js'
import { SubscriptionSection } from '#views/components/settings/subscription-section.js'
import { useServices } from '#views/hooks/use-services.js'

export function SettingsPage () {
  const { t } = useTranslation()
  const { config, links } = useServices()
  const navigate = useNavigate()
  return (
    <ScrollPage contentStyle={centeredContent}>
      <PageTitle title={t('settings.title')} />
      <View style={styles.sections}>
        <ProfileSummary />
        <SubscriptionSection />
        <RecordingSection />
        <FramedSection title={t('settings.account')}>
          <ListRow title={t('projectList.deleted.title')} onPress={() => navigate('/settings/recently-deleted')} />
          <ListRow title={t('chat.blocked.title')} onPress={() => navigate('/settings/blocked-people')} />
          <SignOutControl renderTrigger={(onPress) => <ListRow title={t('settings.signOut')} onPress={onPress} />} />
          <ListRow isDestructive title={t('settings.deletion.title')} onPress={() => navigate('/settings/delete-account')} />
        </FramedSection>
        <FramedSection title={t('settings.about')}>
          <ListRow title={t('settings.credits')} onPress={() => navigate('/settings/credits')} />
          <ListRow title={t('settings.support')} onPress={() => links.openUrl(`mailto:${config.supportEmail}`)} />
          <ListRow title={t('settings.version')} value={config.appVersion} />
        </FramedSection>
        <LegalLinks />
      </View>
    </ScrollPage>
  )
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, padding: spacing.lg }
})
