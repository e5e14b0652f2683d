import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectProjectState } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { createTempoOperation, previewTempoChange } from '#core/studio/tempo-change.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { TempoField } from '#views/components/projects/tempo-field.js'

/** A new tempo is applied with a button, after the user has read what it does or why it cannot be done. */
export function TempoEditor () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const projectState = useSelector(selectProjectState)
  const [draftBpm, setDraftBpm] = useState(null)
  const tempoBpm = draftBpm ?? projectState.project.tempoBpm
  const isChanged = tempoBpm !== projectState.project.tempoBpm
  const preview = useMemo(() => isChanged ? previewTempoChange(projectState, tempoBpm) : null, [isChanged, projectState, tempoBpm])

  function applyTempo () {
    if (dispatch(submitOperation(createTempoOperation(tempoBpm))).isAccepted) setDraftBpm(null)
  }

  return (
    <>
      <TempoField value={tempoBpm} onChange={setDraftBpm} />
      {preview?.refusal && <Banner tone='error' message={t(`studio.project.tempoRefusals.${preview.refusal.reason}`, preview.refusal)} />}
      {preview?.hasAudioClips && !preview.refusal && <Banner tone='warning' message={t('studio.project.tempoWarning')} />}
      {preview && <Button label={t('studio.project.applyTempo', { tempoBpm })} disabled={preview.refusal !== null} onPress={applyTempo} />}
    </>
  )
}
