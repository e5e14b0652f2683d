import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { Icon } from '#views/components/common/icon.js'
import { LevelMeter } from '#views/components/common/level-meter.js'
import { ProgressBar } from '#views/components/common/progress-bar.js'
import { StatusText } from '#views/components/common/status-text.js'
import { Text } from '#views/components/common/text.js'
import { MicrophoneDialog } from '#views/components/recording/microphone-dialog.js'
import { useMicrophoneTest } from '#views/components/recording/use-microphone-test.js'
import { DetailLayout } from '#views/layouts/detail-layout.js'

const PHASE_ICONS = {
  idle: 'microphone-outline',
  recording: 'microphone',
  playing: 'volume-high',
  finished: 'check',
  failed: 'microphone-off'
}

export function MicrophoneTestPage () {
  const { t } = useTranslation()
  const { phase, verdict, level, ratio, startTest, replaySample } = useMicrophoneTest()
  const isRunning = phase === 'recording' || phase === 'playing'
  const heading = t(`recording.microphoneTest.phases.${phase}`)
  const footer = (
    <>
      {verdict && <Banner tone={verdict === 'good' ? 'success' : 'warning'} message={t(`recording.microphoneTest.verdicts.${verdict}`)} />}
      {phase === 'failed' && <Banner tone='error' message={t('recording.dialogs.unavailable.message')} />}
      {phase === 'finished' && <Button variant='secondary' icon='play' label={t('recording.microphoneTest.replay')} onPress={replaySample} />}
      <Button
        label={t(phase === 'idle' || isRunning ? 'recording.microphoneTest.start' : 'recording.microphoneTest.repeat')}
        disabled={isRunning}
        onPress={startTest}
      />
    </>
  )

  return (
    <DetailLayout title={t('recording.microphoneTest.title')} footer={footer}>
      <Text variant='body' color='textSecondary'>{t('recording.microphoneTest.introduction')}</Text>
      <FramedSection title={t('recording.input.title')}>
        <View style={styles.status}>
          <Icon name={PHASE_ICONS[phase]} size={40} color={isRunning ? 'accent' : 'textSecondary'} />
          <StatusText variant='strong' style={styles.heading}>{heading}</StatusText>
          <LevelMeter level={level} />
          <ProgressBar ratio={isRunning ? ratio : 0} label={heading} style={styles.progress} />
        </View>
      </FramedSection>
      <MicrophoneDialog />
    </DetailLayout>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  heading: { textAlign: 'center' },
  progress: { alignSelf: 'stretch' }
})
