import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/session/selectors.js'
import { spacing } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.js'
import { ScreenTitle } from '#views/components/common/screen-title.js'
import { Text } from '#views/components/common/text.js'

const APPEARANCES = {
  joined: { icon: 'check-bold', color: 'success' },
  alreadyMember: { icon: 'account-check-outline', color: 'success' },
  expired: { icon: 'clock-alert-outline', color: 'accent' },
  revoked: { icon: 'link-variant-off', color: 'accent' },
  used: { icon: 'link-variant-off', color: 'accent' },
  notFound: { icon: 'link-variant-off', color: 'accent' },
  projectFull: { icon: 'account-multiple-outline', color: 'warning' },
  wrongAddress: { icon: 'email-alert-outline', color: 'warning' },
  unverifiedAddress: { icon: 'email-check-outline', color: 'warning' },
  unreachable: { icon: 'cloud-off-outline', color: 'accent' }
}

export function InviteOutcome ({ outcome, title }) {
  const { t } = useTranslation()
  const { email } = useSelector(selectUser)
  const { icon, color } = APPEARANCES[outcome]
  return (
    <View style={styles.outcome}>
      <Icon name={icon} size={44} color={color} />
      <ScreenTitle variant='display'>{t(`members.outcomes.${outcome}.title`)}</ScreenTitle>
      <Text variant='body' color='textSecondary'>{t(`members.outcomes.${outcome}.message`, { title, email })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  outcome: { gap: spacing.md }
})
