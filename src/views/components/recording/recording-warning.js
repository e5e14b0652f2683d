import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { MS_PER_MINUTE } from '@roomtone/domain/time.js'

import { selectFreeBytes } from '#core/recording/selectors.js'
import { getStorageTimeLeftMs } from '#core/recording/storage-limits.js'
import { selectRecordingWarning } from '#core/recording/warnings.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'

export function RecordingWarning () {
  const { t } = useTranslation()
  const warning = useSelector(selectRecordingWarning)
  const freeBytes = useSelector(selectFreeBytes)
  if (!warning) return null
  const minutes = Math.max(1, Math.floor(getStorageTimeLeftMs(freeBytes) / MS_PER_MINUTE))
  return <Banner tone='warning' message={t(`recording.warnings.${warning}`, { minutes })} style={styles.banner} />
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm }
})
