import { useTranslation } from 'react-i18next'

import { FramedSection } from '#views/components/common/framed-section.js'
import { Text } from '#views/components/common/text.js'
import { LicenseRow } from '#views/components/credits/license-row.js'
import licenses from '#views/components/credits/licenses.json'
import { DetailLayout } from '#views/layouts/detail-layout.js'

export function CreditsPage () {
  const { t } = useTranslation()
  return (
    <DetailLayout title={t('credits.title')}>
      <Text variant='body' color='textSecondary'>{t('credits.introduction')}</Text>
      {Object.entries(licenses).map(([sectionId, entries]) => (
        <FramedSection key={sectionId} title={t(`credits.sections.${sectionId}`)}>
          {entries.map((entry) => <LicenseRow key={entry.name} {...entry} />)}
        </FramedSection>
      ))}
    </DetailLayout>
  )
}
