import { DEFAULT_TEMPO_BPM, MAX_TITLE_LENGTH } from '@roomtone/domain/limits.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { createProject } from '#core/projects/thunks.js'
import { Button } from '#views/components/common/button.js'
import { ChoiceCards } from '#views/components/common/choice-cards.js'
import { ConfirmDialog } from '#views/components/common/confirm-dialog.js'
import { Sheet } from '#views/components/common/sheet.js'
import { TextField } from '#views/components/common/text-field.js'
import { TYPE_ICONS } from './project-cover.js'
import { TempoField } from './tempo-field.js'

export function NewProjectSheet () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const [type, setType] = useState('music')
  const [title, setTitle] = useState('')
  const [tempoBpm, setTempoBpm] = useState(DEFAULT_TEMPO_BPM)
  const [isConfirmingClose, setIsConfirmingClose] = useState(false)
  const defaultTitle = t(`projectList.defaultTitles.${type}`)

  const closeSheet = () => navigate('/projects', { replace: true })

  function openStudio () {
    const projectId = dispatch(createProject({ type, title: title.trim() || defaultTitle, tempoBpm }))
    navigate(`/projects/${projectId}`)
  }

  const typeOptions = Object.entries(TYPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`projectList.types.${value}`),
    description: t(`projectList.typeDescriptions.${value}`)
  }))

  return (
    <Sheet
      title={t('projectList.newProject')}
      onClose={title.trim() === '' ? closeSheet : () => setIsConfirmingClose(true)}
      footer={<Button label={t('projectList.openStudio')} onPress={openStudio} />}
    >
      <ChoiceCards label={t('projectList.typeLabel')} options={typeOptions} value={type} onChange={setType} />
      <TextField
        label={t('projectList.titleLabel')}
        placeholder={defaultTitle}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint='done'
        value={title}
        onChangeText={setTitle}
      />
      {type === 'music' && <TempoField value={tempoBpm} onChange={setTempoBpm} />}
      {isConfirmingClose && (
        <ConfirmDialog
          title={t('projectList.discardTitle')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={closeSheet}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </Sheet>
  )
}
