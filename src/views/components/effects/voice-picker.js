import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Chip } from '#views/components/common/chip.js'
import { Text } from '#views/components/common/text.js'

export function VoicePicker ({ tracks, voiceTrackIds, onChange }) {
  const { t } = useTranslation()
  return (
    <View role='group' aria-label={t('cleanUp.voices')}>
      <Text variant='label' color='textSecondary'>{t('cleanUp.voices')}</Text>
      <View style={styles.chips}>
        {tracks.map(({ id, name }) => {
          const isVoice = voiceTrackIds.includes(id)
          return (
            <Chip
              key={id}
              role='checkbox'
              aria-checked={isVoice}
              icon={isVoice ? 'check' : 'music-note'}
              label={name}
              isSelected={isVoice}
              onPress={() => onChange(id, !isVoice)}
              style={styles.chip}
            />
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  chip: { maxWidth: '100%' }
})
