import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { levelVoices } from '#core/clean-up/level-voices.js'
import { selectIsListingAssets } from '#core/clean-up/selectors.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { Icon } from '#views/components/common/icon.js'
import { Text } from '#views/components/common/text.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { CleanUpSection } from './clean-up-section.js'

const OUTCOME_ICONS = {
  leveled: { name: 'check', color: 'success' },
  tooQuiet: { name: 'alert-outline', color: 'warning' },
  waiting: { name: 'cloud-upload-outline', color: 'warning' },
  silent: { name: 'minus', color: 'textSecondary' }
}

function describeResult (t, { outcome, gainDb }) {
  if (outcome !== 'leveled') return t(`cleanUp.level.${outcome}`)
  if (gainDb === 0) return t('cleanUp.level.unchanged')
  return t(gainDb > 0 ? 'cleanUp.level.raised' : 'cleanUp.level.lowered', { decibels: Math.abs(gainDb).toFixed(1) })
}

export function LevelVoicesSection ({ voiceTracks }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isOffline = useSelector(selectIsOffline)
  const isListingAssets = useSelector(selectIsListingAssets)
  const leveling = useMutation({ mutationFn: () => dispatch(levelVoices(voiceTracks.map(({ id }) => id))), networkMode: 'always' })
  useAnnouncement(leveling.isSuccess && t('cleanUp.level.finished'))

  function renderResult (track) {
    const result = leveling.data?.find(({ trackId }) => trackId === track.id)
    return result && (
      <View key={track.id} accessible style={styles.result}>
        <Icon size={16} {...OUTCOME_ICONS[result.outcome]} />
        <View style={styles.labels}>
          <Text variant='small' numberOfLines={1}>{track.name}</Text>
          <Text variant='caption' color='textSecondary'>{describeResult(t, result)}</Text>
        </View>
      </View>
    )
  }

  return (
    <CleanUpSection title={t('cleanUp.level.title')} description={t('cleanUp.level.description')}>
      {leveling.isSuccess && <View style={styles.results}>{voiceTracks.map(renderResult)}</View>}
      {leveling.isError && <Banner tone='error' message={t(isOffline ? 'cleanUp.level.offline' : 'cleanUp.level.failed')} />}
      <Button
        variant={leveling.isSuccess ? 'secondary' : 'primary'}
        icon='scale-balance'
        label={t('cleanUp.level.action')}
        isLoading={leveling.isPending || isListingAssets}
        disabled={voiceTracks.length === 0 || isListingAssets}
        onPress={() => leveling.mutate()}
        style={styles.button}
      />
    </CleanUpSection>
  )
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm, paddingVertical: spacing.xs },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  button: { marginBottom: spacing.xs }
})
