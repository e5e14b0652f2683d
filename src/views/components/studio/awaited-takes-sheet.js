import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { submitOperation } from '#core/project/thunks.js'
import { selectPendingClips } from '#core/studio/selectors.js'
import { Button } from '#views/components/common/button.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Text } from '#views/components/common/text.js'
import { PendingTakes } from '#views/components/recording/pending-takes.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'

import { SheetRedirect } from './sheet-redirect.js'

/** Takes the place of an edit that cuts every track, until the takes of a group recording have arrived or been left out. */
export function AwaitedTakesSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const pendingClips = useSelector(selectPendingClips)
  const count = pendingClips.length
  if (count === 0) return <SheetRedirect />

  function deletePendingClips () {
    dispatch(submitOperation({ type: 'batch', operations: pendingClips.map((clip) => ({ type: 'deleteClip', clipId: clip.id })) }))
  }

  return (
    <Sheet title={t('studio.awaitedTakes.title', { count })} onClose={closeSheet}>
      <Text variant='body' color='textSecondary'>{t('studio.awaitedTakes.message')}</Text>
      <PendingTakes />
      <Button variant='secondary' label={t('studio.awaitedTakes.skip', { count })} onPress={deletePendingClips} />
      <Text variant='bodySmall' color='textSecondary'>{t('studio.awaitedTakes.skipHint')}</Text>
    </Sheet>
  )
}
