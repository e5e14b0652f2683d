import { PROJECT_KEYS } from '@roomtone/domain/entities.js'
import { MAX_TITLE_LENGTH } from '@roomtone/domain/limits.js'
import { TIME_SIGNATURES } from '@roomtone/domain/time.js'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { Icon } from '#views/components/common/icon.js'
import { ListRow } from '#views/components/common/list-row.js'
import { Sheet } from '#views/components/common/sheet.js'
import { SwitchRow } from '#views/components/common/switch-row.js'
import { useCloseSheet } from '#views/hooks/use-close-sheet.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'

import { ChipField } from './field-group.js'
import { NameField } from './name-field.js'
import { TempoEditor } from './tempo-editor.js'

const NO_KEY = 'none'
const TONICS = PROJECT_KEYS.filter((key) => !key.endsWith('m'))
const LINKS = [
  { name: 'together', icon: 'account-voice', sheetName: 'group-recording' },
  { name: 'cleanUp', icon: 'auto-fix', sheetName: 'clean-up' },
  { name: 'markers', icon: 'flag-outline', sheetName: 'markers' }
]

const createOption = (value) => ({ value, label: value })

function KeyField ({ value, onChange }) {
  const { t } = useTranslation()
  const isMinor = value?.endsWith('m') ?? false
  const tonic = value?.replace(/m$/, '') ?? NO_KEY
  const changeKey = (nextTonic, isNextMinor) => onChange(nextTonic === NO_KEY ? null : `${nextTonic}${isNextMinor ? 'm' : ''}`)
  return (
    <View>
      <ChipField
        label={t('studio.project.key')}
        options={[{ value: NO_KEY, label: t('studio.project.noKey') }, ...TONICS.map(createOption)]}
        value={tonic}
        onChange={(nextTonic) => changeKey(nextTonic, isMinor)}
      />
      {value !== null && (
        <SwitchRow
          title={t('studio.project.minor')}
          description={t('studio.project.keyHint', { key: value })}
          value={isMinor}
          onChange={(isOn) => changeKey(tonic, isOn)}
        />
      )}
    </View>
  )
}

export function ProjectSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const closeSheet = useCloseSheet()
  const openSheet = useOpenSheet()
  const project = useSelector(selectProject)
  const updateProject = (fields) => dispatch(submitOperation({ type: 'updateProject', fields }))

  return (
    <Sheet title={t('studio.tools.project')} onClose={closeSheet}>
      <NameField
        label={t('studio.project.title')}
        value={project.title}
        maxLength={MAX_TITLE_LENGTH}
        onSave={(title) => updateProject({ title })}
      />
      {project.type === 'music' && (
        <>
          <TempoEditor />
          <ChipField
            label={t('studio.project.timeSignature')}
            options={TIME_SIGNATURES.map(createOption)}
            value={project.timeSignature}
            onChange={(timeSignature) => updateProject({ timeSignature })}
          />
          <KeyField value={project.key} onChange={(key) => updateProject({ key })} />
        </>
      )}
      <View>
        {LINKS.map(({ name, icon, sheetName }) => (
          <ListRow
            key={name}
            title={t(`studio.project.links.${name}`)}
            leading={<Icon name={icon} />}
            onPress={() => openSheet(sheetName)}
          />
        ))}
      </View>
    </Sheet>
  )
}
