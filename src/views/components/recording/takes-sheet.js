import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { choosePass, deleteOtherPasses, selectPasses } from '#core/recording/passes.js'
import { spacing } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { Sheet } from '#views/components/common/sheet.js'
import { SheetTransport } from '#views/components/studio/sheet-transport.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'

import { PassRow } from './pass-row.js'

export function TakesSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const passes = useSelector(selectPasses)

  function keepChosenPass () {
    dispatch(deleteOtherPasses())
    closeSheet()
  }

  return (
    <Sheet title={t('recording.takes.title')} onClose={closeSheet} isModal={false} heightRatio={0.6} footer={<SheetTransport />}>
      {passes.length === 0 && (
        <EmptyState icon='layers-outline' title={t('recording.takes.emptyTitle')} message={t('recording.takes.emptyMessage')} />
      )}
      {passes.length > 0 && (
        <View role='radiogroup' aria-label={t('recording.takes.title')} style={styles.list}>
          {passes.map(({ clip, isChosen }) => (
            <PassRow key={clip.id} clip={clip} isChosen={isChosen} onPress={() => dispatch(choosePass(clip))} />
          ))}
        </View>
      )}
      {passes.length > 1 && <Button variant='secondary' label={t('recording.takes.deleteOthers')} onPress={keepChosenPass} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm }
})
