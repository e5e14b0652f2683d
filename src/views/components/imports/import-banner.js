import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectImports } from '#core/imports/slice.js'
import { cancelImport, retryImport } from '#core/imports/thunks.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Icon } from '#views/components/common/icon.js'
import { ProgressBar } from '#views/components/common/progress-bar.js'
import { Text } from '#views/components/common/text.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useStyles } from '#views/hooks/use-theme.js'

// The banner takes its height from the timeline.
const MAX_FONT_SCALE = 1.4

/** Shows each of the open project's imports until its clip appears. */
export function ImportBanner () {
  const projectId = useSelector(selectOpenProjectId)
  const fileImports = Object.values(useSelector(selectImports)).filter((fileImport) => fileImport.projectId === projectId)
  return fileImports.map((fileImport) => <ImportRow key={fileImport.assetId} fileImport={fileImport} />)
}

function ImportRow ({ fileImport }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { fileName, phase, progress } = fileImport
  const isFailed = phase === 'failed'
  useAnnouncement(isFailed && t('imports.failed'))
  return (
    <View style={styles.banner}>
      <View style={styles.row}>
        <Icon name={isFailed ? 'alert-circle-outline' : 'file-music-outline'} size={20} color={isFailed ? 'accent' : 'textSecondary'} />
        <View style={styles.text}>
          <Text variant='smallStrong' numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{fileName}</Text>
          <Text variant='caption' color={isFailed ? 'accent' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`imports.${phase}`, { percent: Math.floor(progress * 100) })}
          </Text>
        </View>
        {isFailed && <Button variant='ghost' size='compact' label={t('common.retry')} onPress={() => dispatch(retryImport(fileImport))} />}
        <IconButton
          icon='close'
          color='textSecondary'
          label={t('imports.cancel', { fileName })}
          onPress={() => dispatch(cancelImport(fileImport))}
        />
      </View>
      <ProgressBar ratio={isFailed ? 0 : progress} label={t('imports.progressLabel', { fileName })} style={styles.progress} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  banner: { backgroundColor: colors.surfaceRaised },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  text: { flex: 1, paddingVertical: spacing.sm },
  progress: { height: 2 }
})
