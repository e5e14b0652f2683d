import { useTranslation } from 'react-i18next'

import { EXPORT_FORMATS, getTargetLufs } from '@roomtone/domain/exports/options.js'
import { ChoiceCards } from '#views/components/common/choice-cards.js'
import { SwitchRow } from '#views/components/common/switch-row.js'

export function ExportOptions ({ project, options, onChange }) {
  const { t } = useTranslation()
  const formatOptions = EXPORT_FORMATS.map((format) => ({
    value: format,
    label: t(`exports.formats.${format}.name`),
    description: t(`exports.formats.${format}.description`)
  }))
  return (
    <>
      <ChoiceCards
        label={t('exports.format')}
        options={formatOptions}
        value={options.format}
        onChange={(format) => onChange({ ...options, format })}
      />
      <SwitchRow
        title={t(`exports.loudness.${project.type}`)}
        description={options.isNormalized ? t('exports.loudness.target', { lufs: -getTargetLufs(project) }) : t('exports.loudness.off')}
        value={options.isNormalized}
        onChange={(isNormalized) => onChange({ ...options, isNormalized })}
      />
      <SwitchRow
        title={t('exports.stems')}
        description={t('exports.stemsDescription')}
        value={options.hasStems}
        onChange={(hasStems) => onChange({ ...options, hasStems })}
      />
    </>
  )
}
