import { GrpcStatus } from 'firebase-admin/firestore'

/** Resolves false, and writes nothing, when the document already exists. */
export async function createIfAbsent (reference, data) {
  try {
    await reference.create(data)
    return true
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error
    return false
  }
}
