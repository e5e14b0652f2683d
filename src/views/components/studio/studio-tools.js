import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectAssetStatus } from '#core/media/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { openInput } from '#core/recording/thunks.js'
import { duplicateClip, splitClipAtPlayhead } from '#core/studio/clip-thunks.js'
import { moveRangeEdgeToPlayhead, rippleDeleteRanges, startRangeSelection } from '#core/studio/range-thunks.js'
import {
  selectHasPendingClips,
  selectIsPodcast,
  selectProjectLengthMs,
  selectSelectedClip,
  selectSelectedRange,
  selectSelectedTrack
} from '#core/studio/selectors.js'
import { rangeCleared, trackSelected } from '#core/studio/slice.js'
import { retryUpload } from '#core/uploads/thunks.js'
import { spacing } from '#styles/spacing.js'
import { Text } from '#views/components/common/text.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'

import { ToolBar } from './tool-bar.js'

function useToolFactories () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()
  const createTool = (name, icon, onPress) => ({ label: t(`studio.tools.${name}`), icon, onPress })
  return {
    createActionTool: (name, icon, action) => createTool(name, icon, () => dispatch(action)),
    createSheetTool: (name, icon, sheetName = name) => createTool(name, icon, () => openSheet(sheetName))
  }
}

function ClipTools ({ clip, isVertical }) {
  const { createActionTool, createSheetTool } = useToolFactories()
  const hasUploadFailed = useSelector((state) => clip.assetId !== null && selectAssetStatus(state, clip.assetId).state === 'failed')
  const tools = [
    createActionTool('done', 'check', trackSelected({ trackId: clip.trackId })),
    hasUploadFailed && { ...createActionTool('retry', 'cloud-refresh-outline', retryUpload(clip.assetId)), color: 'accent' },
    clip.notes && createSheetTool('notes', 'music-note-eighth', 'note-editor'),
    clip.takeGroupId && createSheetTool('takes', 'layers-triple-outline'),
    createActionTool('split', 'content-cut', splitClipAtPlayhead(clip)),
    createActionTool('duplicate', 'content-duplicate', duplicateClip(clip)),
    { ...createSheetTool('edit', 'chart-bell-curve', 'clip'), isSecondary: true },
    { ...createSheetTool('effects', 'tune-variant'), isSecondary: true },
    createActionTool('delete', 'trash-can-outline', submitOperation({ type: 'deleteClip', clipId: clip.id }))
  ]
  return <ToolBar tools={tools.filter(Boolean)} isVertical={isVertical} />
}

function RangeTools ({ range, isVertical }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  useBackHandler(() => dispatch(rangeCleared()))
  const { createActionTool, createSheetTool } = useToolFactories()
  const cutTool = useSelector(selectHasPendingClips)
    ? createSheetTool('cutRange', 'content-cut', 'awaited-takes')
    : createActionTool('cutRange', 'content-cut', rippleDeleteRanges([range]))
  const tools = [
    createActionTool('startHere', 'ray-start-arrow', moveRangeEdgeToPlayhead('start')),
    createActionTool('endHere', 'ray-end-arrow', moveRangeEdgeToPlayhead('end')),
    { ...cutTool, color: 'accent' },
    createActionTool('cancel', 'close', rangeCleared())
  ]
  return (
    <>
      {!isVertical && (
        <Text variant='bodySmall' color='textSecondary' maxFontSizeMultiplier={1.2} style={styles.hint}>{t('studio.range.hint')}</Text>
      )}
      <ToolBar tools={tools} isVertical={isVertical} />
    </>
  )
}

function useInputTools () {
  const { createActionTool } = useToolFactories()
  const isAudioTrack = useSelector((state) => selectSelectedTrack(state)?.kind === 'audio')
  return isAudioTrack ? [createActionTool('input', 'microphone-outline', openInput())] : []
}

function MusicTools ({ isVertical }) {
  const { createSheetTool } = useToolFactories()
  const hasTrack = useSelector((state) => selectSelectedTrack(state) !== null)
  const tools = [
    ...useInputTools(),
    createSheetTool('instrument', 'piano'),
    createSheetTool('loops', 'music-box-multiple-outline'),
    { ...createSheetTool('effects', 'tune-variant'), disabled: !hasTrack },
    { ...createSheetTool('mixer', 'tune-vertical'), disabled: !hasTrack },
    createSheetTool('project', 'cog-outline')
  ]
  return <ToolBar tools={tools} isVertical={isVertical} />
}

function PodcastTools ({ isVertical }) {
  const { createActionTool, createSheetTool } = useToolFactories()
  const hasTrack = useSelector((state) => selectSelectedTrack(state) !== null)
  const isEmpty = useSelector(selectProjectLengthMs) === 0
  const tools = [
    createSheetTool('together', 'account-voice', 'group-recording'),
    { ...createActionTool('range', 'arrow-expand-horizontal', startRangeSelection()), disabled: isEmpty },
    createSheetTool('silences', 'arrow-collapse-horizontal', 'shorten-silences'),
    createSheetTool('cleanUp', 'auto-fix', 'clean-up'),
    createSheetTool('markers', 'flag-outline')
  ]
  const menuTools = [
    ...useInputTools(),
    { ...createSheetTool('effects', 'tune-variant'), disabled: !hasTrack },
    { ...createSheetTool('mixer', 'tune-vertical'), disabled: !hasTrack },
    createSheetTool('loops', 'music-box-multiple-outline'),
    createSheetTool('project', 'cog-outline')
  ]
  return <ToolBar tools={[...tools, ...menuTools.map((tool) => ({ ...tool, isInMenu: true }))]} isVertical={isVertical} />
}

/** The tools for whatever is selected: a range, a clip, or else the project. */
export function StudioTools ({ isVertical }) {
  const range = useSelector(selectSelectedRange)
  const clip = useSelector(selectSelectedClip)
  const isPodcast = useSelector(selectIsPodcast)
  if (range) return <RangeTools range={range} isVertical={isVertical} />
  if (clip) return <ClipTools clip={clip} isVertical={isVertical} />
  return isPodcast ? <PodcastTools isVertical={isVertical} /> : <MusicTools isVertical={isVertical} />
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.sm, textAlign: 'center' }
})
