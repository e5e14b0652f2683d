import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { ProgressBar } from '#views/components/common/progress-bar.js'
import { useFileActions } from './use-file-actions.js'

export function FileButtons ({ file }) {
  const { t } = useTranslation()
  const { saveFile, shareFile, isSaving, isSharing, downloadProgress } = useFileActions(file)
  return (
    <>
      {downloadProgress !== null && <ProgressBar ratio={downloadProgress} label={t('exports.downloading', file)} />}
      <View style={styles.row}>
        <Button
          variant='secondary'
          icon='download'
          label={t('common.save')}
          isLoading={isSaving}
          disabled={isSharing}
          onPress={saveFile}
          style={styles.button}
        />
        <Button
          icon='export-variant'
          label={t('exports.share')}
          isLoading={isSharing}
          disabled={isSaving}
          onPress={shareFile}
          style={styles.button}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 }
})
