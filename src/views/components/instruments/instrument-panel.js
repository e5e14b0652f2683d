import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { INSTRUMENT_CATEGORIES } from '@roomtone/domain/catalog/categories.js'

import { filterInstruments } from '#core/catalog/search.js'
import { selectIsItemAvailable } from '#core/catalog/selectors.js'
import { selectIsRecordingNotes } from '#core/instruments/selectors.js'
import { changeInstrument } from '#core/instruments/thunks.js'
import { selectOrAddNoteClip } from '#core/studio/clip-thunks.js'
import { ChipRow } from '#views/components/common/chip-row.js'
import { Chip } from '#views/components/common/chip.js'
import { IconButton } from '#views/components/common/icon-button.js'
import { Sheet } from '#views/components/common/sheet.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { InstrumentList } from './instrument-list.js'
import { InstrumentPlayer } from './instrument-player.js'

const ALL_CATEGORIES = ''
const LIST_HEIGHT_RATIO = 0.86
const MAX_LANDSCAPE_HEIGHT = 500

function EditNotesButton ({ track }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()
  const isRecording = useSelector(selectIsRecordingNotes)
  const isNarrow = useIsNarrowLayout()

  function editNotes () {
    if (dispatch(selectOrAddNoteClip(track))) openSheet('note-editor')
  }

  const buttonProps = { label: t('instruments.editNotes'), disabled: isRecording, onPress: editNotes }
  return isNarrow ? <IconButton icon='music-note-eighth' {...buttonProps} /> : <Chip {...buttonProps} />
}

/** The sheet of one instrument track: its keys or pads, or the list that changes its instrument. */
export function InstrumentPanel ({ track, instruments, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isLandscape = useWindowDimensions().height <= MAX_LANDSCAPE_HEIGHT
  const instrument = instruments.find(({ id }) => id === track.instrumentId)
  const [category, setCategory] = useState(instrument?.category ?? ALL_CATEGORIES)
  const [isListRequested, setIsListRequested] = useState(false)
  const isBrowsing = isListRequested || !instrument
  const neighbors = useSelector(
    (state) => filterInstruments(instruments, { category }).filter(({ id }) => id === instrument?.id || selectIsItemAvailable(state, 'instrument', id)),
    shallowEqual
  )

  function chooseInstrument (chosenInstrument) {
    if (chosenInstrument !== instrument) dispatch(changeInstrument({ track, previousInstrument: instrument, instrument: chosenInstrument }))
    if (category !== ALL_CATEGORIES) setCategory(chosenInstrument.category)
    setIsListRequested(false)
  }

  function browseCategory (chosenCategory) {
    setCategory(chosenCategory)
    setIsListRequested(true)
  }

  const stepInstrument = (step) => chooseInstrument(neighbors.at((neighbors.indexOf(instrument) + step) % neighbors.length))
  const categoryOptions = [
    { value: ALL_CATEGORIES, label: t('catalog.all') },
    ...INSTRUMENT_CATEGORIES.map((value) => ({ value, label: t(`instruments.categories.${value}`) }))
  ]

  return (
    <Sheet
      isFullWidth
      title={t(isBrowsing ? 'instruments.browse' : 'instruments.title')}
      headerAccessory={!isBrowsing && <EditNotesButton track={track} />}
      heightRatio={isBrowsing ? LIST_HEIGHT_RATIO : undefined}
      isModal={isBrowsing}
      isScrollable={false}
      isPadded={false}
      onClose={isBrowsing && instrument ? () => chooseInstrument(instrument) : onClose}
      key={isBrowsing}
    >
      {(isBrowsing || !isLandscape) && (
        <ChipRow label={t('instruments.category')} options={categoryOptions} value={category} onChange={browseCategory} />
      )}
      {isBrowsing
        ? (
          <InstrumentList
            key={category}
            instruments={instruments}
            category={category}
            selectedId={track.instrumentId}
            onChoose={chooseInstrument}
          />
          )
        : (
          <InstrumentPlayer
            trackId={track.id}
            instrument={instrument}
            isLandscape={isLandscape}
            onStep={neighbors.length > 1 ? stepInstrument : null}
            onBrowse={() => setIsListRequested(true)}
          />
          )}
    </Sheet>
  )
}
