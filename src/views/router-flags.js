// Navigation stays synchronous, so that a route and the store change in one render.
export const ROUTER_FUTURE_FLAGS = { v7_relativeSplatPath: true, v7_startTransition: false }
