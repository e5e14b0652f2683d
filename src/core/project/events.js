import { createAction } from '@reduxjs/toolkit'

/** `{ projectId }`. The project's state is in the store. */
export const projectOpened = createAction('project/projectOpened')

/** No payload, or `{ reason }` when lost access closed the project. The reason then becomes the project's status. */
export const projectClosed = createAction('project/projectClosed')

/** `{ projectId }`. The server now has a project that was created on this device. */
export const projectCreated = createAction('project/projectCreated')

/** `{ projectId, operation, reason, sequenceNumber }`. An operation refused on the device has no `sequenceNumber`. */
export const operationRejected = createAction('project/operationRejected')

/** `{ projectId, reason: 'removed' | 'deleted' | 'left' }` */
export const projectAccessLost = createAction('project/projectAccessLost')
