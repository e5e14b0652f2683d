
export function registerListeners (startListening) {
}
