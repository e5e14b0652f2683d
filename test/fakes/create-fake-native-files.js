import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'

/** The part of react-native-fs that the app uses, on a real directory, with the refusals of the platform's native code. */
export function createFakeNativeFiles ({ platform, directory }) {
  async function readDir (directoryPath) {
    const names = await fs.readdir(directoryPath)
    return Promise.all(names.map(async (name) => Object.assign(await fs.stat(path.join(directoryPath, name)), { name })))
  }

  async function moveFile (sourcePath, destinationPath) {
    if (platform === 'ios' && existsSync(destinationPath)) throw new Error(`An item with the name ${destinationPath} already exists`)
    await fs.rename(sourcePath, destinationPath)
  }

  async function read (filePath, length, position, encoding) {
    const bytes = await fs.readFile(filePath)
    if (platform === 'android' && position >= bytes.length) throw new Error('The read returned -1')
    return bytes.subarray(position, position + (length || bytes.length)).toString(encoding)
  }

  return {
    DocumentDirectoryPath: directory,
    moveFile,
    read,
    readDir,
    appendFile: fs.appendFile,
    copyFile: fs.copyFile,
    readFile: fs.readFile,
    stat: fs.stat,
    writeFile: fs.writeFile,
    exists: async (filePath) => existsSync(filePath),
    mkdir: (directoryPath) => fs.mkdir(directoryPath, { recursive: true }),
    unlink: (filePath) => fs.rm(filePath, { recursive: true })
  }
}
