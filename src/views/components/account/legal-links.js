import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TextLink } from '#views/components/common/text-link.js'
import { useServices } from '#views/hooks/use-services.js'

export function LegalLinks () {
  const { t } = useTranslation()
  const { links, config } = useServices()
  return (
    <View style={styles.row}>
      <TextLink label={t('account.terms')} variant='bodySmall' textStyle={styles.link} onPress={() => links.openUrl(config.termsUrl)} />
      <TextLink label={t('account.privacy')} variant='bodySmall' textStyle={styles.link} onPress={() => links.openUrl(config.privacyUrl)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' }
})
