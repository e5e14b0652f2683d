import { copyFile } from '@dr.pogodin/react-native-fs'
import { Directory } from 'expo-file-system'
import { Platform } from 'react-native'
import Share from 'react-native-share'

const CANCELLATION_CODES = ['CANCELLED', 'ERR_PICKER_CANCELLED']

/** The receiver sees the file's own name, and Android shares only from the caches, so the file is copied there. */
async function copyForSharing (localFiles, { path, fileName }) {
  const sharedDirectory = `${localFiles.cachesDirectory}/shared`
  const sharedPath = `${sharedDirectory}/${fileName.replaceAll('/', '-')}`
  await localFiles.remove(sharedDirectory)
  await localFiles.copy(path, sharedPath)
  return localFiles.getFileUri(sharedPath)
}

async function openShareSheet (options) {
  const { success } = await Share.open({ ...options, failOnCancel: false })
  return { isShared: success }
}

export function createShare ({ localFiles }) {
  return {
    shareFile: async (file) => openShareSheet({ url: await copyForSharing(localFiles, file), type: file.mimeType }),
    shareText: ({ text, title }) => openShareSheet({ message: text, title, subject: title })
  }
}

async function saveToFilesApp (localFiles, file) {
  await Share.open({ url: await copyForSharing(localFiles, file), type: file.mimeType, saveToFiles: true })
}

async function saveToChosenDirectory ({ path, fileName, mimeType }) {
  const directory = await Directory.pickDirectoryAsync()
  await copyFile(path, directory.createFile(fileName, mimeType).uri)
}

/** Lets the user choose where a copy of the file goes. Neither system picker needs a storage permission. */
export async function saveToDevice (localFiles, file) {
  try {
    await (Platform.OS === 'ios' ? saveToFilesApp(localFiles, file) : saveToChosenDirectory(file))
    return { isSaved: true }
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) return { isSaved: false }
    throw error
  }
}
