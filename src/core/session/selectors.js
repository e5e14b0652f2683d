export const selectIsSessionRestored = (state) => state.session.isRestored

export const selectUser = (state) => state.session.user

export const selectUserId = (state) => state.session.user?.uid ?? null

export const selectIsSigningUp = (state) => state.session.isSigningUp
