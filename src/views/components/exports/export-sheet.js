import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { isExportActive } from '@roomtone/domain/exports/options.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { findMatchingExport, getExportOptions } from '#core/exports/export-list.js'
import { selectExportableVersion, selectHasClips, selectPendingUploaders, selectSoloTrackNames } from '#core/exports/selectors.js'
import { exportSheetToggled } from '#core/exports/slice.js'
import { selectProject } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { Banner } from '#views/components/common/banner.js'
import { EmptyState } from '#views/components/common/empty-state.js'
import { LoadingRegion } from '#views/components/common/loading-region.js'
import { Sheet } from '#views/components/common/sheet.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { ExportCard } from './export-card.js'
import { ExportFooter } from './export-footer.js'
import { ExportOptions } from './export-options.js'
import { NotificationPrompt } from './notification-prompt.js'
import { PendingUploads } from './pending-uploads.js'
import { RecentExports } from './recent-exports.js'
import { useRecentExports } from './use-recent-exports.js'

const DEFAULT_OPTIONS = { format: 'mp3', isNormalized: true, hasStems: false }

export function ExportSheet () {
  const dispatch = useDispatch()
  const project = useSelector(selectProject)

  useEffect(() => {
    dispatch(exportSheetToggled(true))
    return () => { dispatch(exportSheetToggled(false)) }
  }, [dispatch])

  return project && <ProjectExportSheet project={project} />
}

/** Until the user chooses, the options are those of their last export, so that a notification opens on its result. */
function useExportSelection (recentExports) {
  const userId = useSelector(selectUserId)
  const version = useSelector(selectExportableVersion)
  const [selection, setSelection] = useState(null)
  const lastExport = recentExports.find((exportDocument) => exportDocument.ownerId === userId)
  const options = selection?.options ?? (lastExport ? getExportOptions(lastExport) : DEFAULT_OPTIONS)
  const selectedExport = recentExports.find((exportDocument) => exportDocument.id === selection?.exportId)
  return { options, setSelection, shownExport: selectedExport ?? findMatchingExport(recentExports, { options, version, userId }) }
}

function ProjectExportSheet ({ project }) {
  const { t } = useTranslation()
  const closeSheet = useCloseSheet()
  const isOffline = useSelector(selectIsOffline)
  const hasClips = useSelector(selectHasClips)
  const soloTrackNames = useSelector(selectSoloTrackNames)
  const uploaders = useSelector(selectPendingUploaders)
  const { data: recentExports = [], isPending, isError, refetch } = useRecentExports(project.id)
  const { options, shownExport, setSelection } = useExportSelection(recentExports)
  const otherExports = recentExports.filter((exportDocument) => exportDocument !== shownExport)

  if (!hasClips && recentExports.length === 0) {
    return (
      <Sheet title={t('exports.title')} onClose={closeSheet}>
        <EmptyState
          icon='export-variant'
          title={t('exports.emptyTitle')}
          message={t('exports.emptyMessage')}
          actionLabel={t('exports.emptyAction')}
          onAction={closeSheet}
        />
      </Sheet>
    )
  }

  const isActive = shownExport !== undefined && isExportActive(shownExport)
  const card = shownExport && <ExportCard key={shownExport.id} exportDocument={shownExport} isWaitingForUploads={uploaders.length > 0} />
  // Progress is in the footer, where it cannot scroll out of view.
  const footer = (
    <>
      {isActive && card}
      <ExportFooter
        projectId={project.id}
        options={options}
        shownExport={shownExport}
        onRequested={(exportId) => setSelection({ options, exportId })}
      />
    </>
  )
  return (
    <Sheet title={t('exports.title')} onClose={closeSheet} footer={footer}>
      {isOffline && <Banner icon='cloud-off-outline' message={t('exports.offline')} />}
      {soloTrackNames.length > 0 && (
        <Banner tone='warning' message={t('exports.solo', { count: soloTrackNames.length, names: soloTrackNames.join(', ') })} />
      )}
      {uploaders.length > 0 && <PendingUploads uploaders={uploaders} />}
      <ExportOptions project={project} options={options} onChange={(nextOptions) => setSelection({ options: nextOptions })} />
      {!isActive && card}
      {isActive && <NotificationPrompt />}
      {isPending && !isOffline && <LoadingRegion testID='export-skeleton'><Skeleton height={50} /></LoadingRegion>}
      {isError && !isOffline && (
        <Banner tone='error' message={t('exports.loadFailed')} actionLabel={t('common.retry')} onAction={() => refetch()} />
      )}
      {otherExports.length > 0 && (
        <RecentExports
          exportDocuments={otherExports}
          onSelect={(exportDocument) => setSelection({ options: getExportOptions(exportDocument), exportId: exportDocument.id })}
        />
      )}
    </Sheet>
  )
}
