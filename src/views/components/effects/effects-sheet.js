import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSelectedTrack } from '#core/studio/selectors.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { AuditionButtons } from './audition-buttons.js'
import { TrackEffects } from './track-effects.js'

const HEIGHT_RATIO = 0.8

export function EffectsSheet () {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const track = useSelector(selectSelectedTrack)

  if (track === null) {
    return (
      <Sheet title={t('effects.title')} onClose={closeSheet}>
        <EmptyState
          icon='tune-variant'
          title={t('effects.noTrack.title')}
          message={t('effects.noTrack.message')}
          actionLabel={t('effects.noTrack.action')}
          onAction={closeSheet}
        />
      </Sheet>
    )
  }

  return (
    <Sheet
      title={t('effects.titleOf', { track: track.name })}
      onClose={closeSheet}
      headerAccessory={<AuditionButtons />}
      heightRatio={HEIGHT_RATIO}
      isScrollable={false}
      isPadded={false}
    >
      <TrackEffects key={track.id} track={track} />
    </Sheet>
  )
}
