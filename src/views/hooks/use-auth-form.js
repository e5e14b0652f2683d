import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { getAuthFormError } from '#core/session/auth-errors.js'

/** A validated form whose `onSubmit` may reject with a Firebase Authentication error. */
export function useAuthForm ({ schema, defaultValues, onSubmit }) {
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({ resolver: zodResolver(schema), defaultValues })

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values)
    } catch (error) {
      const { field, messageKey } = getAuthFormError(error)
      setError(field, { message: messageKey })
    }
  })

  return { control, submitForm, setFocus, getValues, isSubmitting: formState.isSubmitting, formErrorKey: formState.errors.root?.message }
}
