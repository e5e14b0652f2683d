export const PROJECT_ID = 'demo-roomtone'
export const HOST = '127.0.0.1'

const BASE_PORTS = {
  app: 3000,
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  tasks: 9499,
  eventarc: 9299,
  hub: 4400,
  logging: 4500,
  mediaStore: 9000,
  smtp: 2525
}

export const portOffset = Number(process.env.ROOMTONE_PORT_OFFSET ?? 0)

if (!Number.isInteger(portOffset) || portOffset < 0) {
  throw new RangeError(`ROOMTONE_PORT_OFFSET must be a non-negative integer, received ${process.env.ROOMTONE_PORT_OFFSET}`)
}

export const ports = Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset])
)

export const urls = {
  ...Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, `http://${HOST}:${port}`])),
  app: `http://localhost:${ports.app}`,
  smtp: `smtp://${HOST}:${ports.smtp}`
}
