import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from './text-field.js'

/** A TextField bound to a react-hook-form field whose error messages are translation keys. */
export function FormField ({ control, name, ...props }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(fieldState.error.message)}
      {...props}
    />
  )
}
