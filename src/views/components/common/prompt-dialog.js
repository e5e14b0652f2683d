import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from './dialog.js'
import { TextField } from './text-field.js'

/** Asks for one line of text, and passes it trimmed to `onSubmit`. */
export function PromptDialog ({ title, message, label, initialValue = '', submitLabel, isLoading, onSubmit, onClose, ...fieldProps }) {
  const { t } = useTranslation()
  const [text, setText] = useState(initialValue)
  const trimmedText = text.trim()

  function submitText () {
    if (trimmedText !== '') onSubmit(trimmedText)
  }

  const actions = [
    { label: submitLabel ?? t('common.save'), onPress: submitText, disabled: trimmedText === '', isLoading },
    { label: t('common.cancel'), onPress: onClose }
  ]
  return (
    <Dialog title={title} message={message} actions={actions} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        enterKeyHint='done'
        {...fieldProps}
      />
    </Dialog>
  )
}
