// Imported before dev/stack/addresses.js, this moves the stack off the ports and the data of `npm run dev`.
const TEST_PORT_OFFSET = 1000

process.env.ROOMTONE_PORT_OFFSET = String(Number(process.env.ROOMTONE_PORT_OFFSET ?? 0) + TEST_PORT_OFFSET)
