import { projectSchema } from '../entities.js'
import { PROJECT_FIELDS, createFieldsSchema } from './fields.js'

export const projectOperations = {
  updateProject: {
    shape: { fields: createFieldsSchema(projectSchema, PROJECT_FIELDS) },
    run: (state, { fields }) => ({ ...state, project: { ...state.project, ...fields } })
  }
}
