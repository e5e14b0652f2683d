import './use-emulators.js'
import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { PROJECT_ID } from './addresses.js'

const app = initializeApp({ projectId: PROJECT_ID }, 'dev-stack')

export const adminAuth = getAuth(app)
export const adminFirestore = getFirestore(app)
