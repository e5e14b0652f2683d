import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getCommonValue, isLikelyVoice, selectCommonNoiseReductionDb } from '#core/clean-up/selectors.js'
import { setDucking, setNoiseReduction } from '#core/clean-up/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { AuditionButtons } from './audition-buttons.js'
import { ChoiceChips } from './choice-chips.js'
import { CleanUpSection } from './clean-up-section.js'
import { LevelVoicesSection } from './level-voices-section.js'
import { VoicePicker } from './voice-picker.js'

const NOISE_REDUCTION_STRENGTHS_DB = { off: 0, light: 10, medium: 18, strong: 26 }
const DUCKING_STRENGTHS_DB = { off: 0, light: 6, medium: 12, strong: 20 }

function StrengthSection ({ title, description, strengthsDb, ...props }) {
  const { t } = useTranslation()
  const options = Object.entries(strengthsDb).map(([name, value]) => ({ value, label: t(`cleanUp.strengths.${name}`) }))
  return (
    <CleanUpSection title={title} description={description}>
      <ChoiceChips label={title} options={options} {...props} />
    </CleanUpSection>
  )
}

export function CleanUpSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const tracks = useSelector(selectTracks)
  const [isVoiceByTrackId, setIsVoiceByTrackId] = useState({})

  const audioTracks = tracks.filter((track) => track.kind === 'audio')
  const voiceTracks = audioTracks.filter((track) => isVoiceByTrackId[track.id] ?? isLikelyVoice(track))
  const musicTracks = tracks.filter((track) => !voiceTracks.includes(track))
  const voiceTrackIds = voiceTracks.map(({ id }) => id)
  const noiseReductionDb = useSelector((state) => selectCommonNoiseReductionDb(state, voiceTrackIds))

  // A track that stops ducking would otherwise be guessed to be a voice.
  function changeDucking (duckingDb) {
    setIsVoiceByTrackId(Object.fromEntries(audioTracks.map(({ id }) => [id, voiceTrackIds.includes(id)])))
    dispatch(setDucking({ voiceTrackIds, duckingDb }))
  }

  if (audioTracks.length === 0) {
    return (
      <Sheet title={t('cleanUp.title')} onClose={closeSheet}>
        <EmptyState
          icon='broom'
          title={t('cleanUp.empty.title')}
          message={t('cleanUp.empty.message')}
          actionLabel={t('cleanUp.empty.action')}
          onAction={closeSheet}
        />
      </Sheet>
    )
  }

  return (
    <Sheet title={t('cleanUp.title')} onClose={closeSheet} headerAccessory={<AuditionButtons />}>
      <VoicePicker
        tracks={audioTracks}
        voiceTrackIds={voiceTrackIds}
        onChange={(trackId, isVoice) => setIsVoiceByTrackId({ ...isVoiceByTrackId, [trackId]: isVoice })}
      />
      <LevelVoicesSection voiceTracks={voiceTracks} />
      <StrengthSection
        title={t('cleanUp.noise.title')}
        description={t('cleanUp.noise.description')}
        strengthsDb={NOISE_REDUCTION_STRENGTHS_DB}
        value={noiseReductionDb}
        disabled={voiceTracks.length === 0}
        onChange={(reductionDb) => dispatch(setNoiseReduction({ trackIds: voiceTrackIds, reductionDb }))}
      />
      <StrengthSection
        title={t('cleanUp.ducking.title')}
        description={t(musicTracks.length === 0 ? 'cleanUp.ducking.noMusic' : 'cleanUp.ducking.description')}
        strengthsDb={DUCKING_STRENGTHS_DB}
        value={getCommonValue(musicTracks.map((track) => track.duckingDb))}
        disabled={voiceTracks.length === 0 || musicTracks.length === 0}
        onChange={changeDucking}
      />
    </Sheet>
  )
}
