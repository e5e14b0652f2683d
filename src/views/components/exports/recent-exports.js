import { useTranslation } from 'react-i18next'

import { getMixFile } from '#core/exports/export-list.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { formatAge } from '#views/format/age.js'

export function RecentExports ({ exportDocuments, onSelect }) {
  const { t } = useTranslation()
  return (
    <FramedSection title={t('exports.recent')}>
      {exportDocuments.map((exportDocument) => {
        const { id, state, hasStems, createdAt } = exportDocument
        const { fileName } = getMixFile(exportDocument)
        return (
          <ListRow
            key={id}
            title={hasStems ? t('exports.withStems', { fileName }) : fileName}
            description={t('exports.recentDetails', { state: t(`exports.states.${state}`), age: formatAge(createdAt, t) })}
            onPress={() => onSelect(exportDocument)}
          />
        )
      })}
    </FramedSection>
  )
}
