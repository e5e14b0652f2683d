export function getNotificationPermission () {
  return (dispatch, getState, { notifications }) => notifications.getPermissionStatus()
}

/** Asks only if the user has not yet decided. Resolves with the permission's status. */
export function requestNotificationPermission () {
  return async (dispatch, getState, { notifications }) => {
    const status = await notifications.getPermissionStatus()
    return status === 'undetermined' ? notifications.requestPermission() : status
  }
}

/** Shows the strings `${messageKey}.title` and `${messageKey}.body`. Resolves false without permission. */
export function showNotification ({ id, messageKey, values, route }) {
  return async (dispatch, getState, { notifications, translate }) => {
    if (await notifications.getPermissionStatus() !== 'granted') return false
    await notifications.show({ id, route, title: translate(`${messageKey}.title`, values), body: translate(`${messageKey}.body`, values) })
    return true
  }
}
