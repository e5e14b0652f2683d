import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { INCLUDE_DIRECTORIES } from '#cli/engine-build/source-files.js'

// No machine in CI builds the native projects, so these tests catch the facts that they repeat from elsewhere.

function readText (filePath) {
  return readFileSync(filePath, 'utf8')
}

function readEnumNames (filePath, enumName) {
  const body = readText(filePath).match(new RegExp(`enum class ${enumName} {([^}]*)}`))[1]
  return body.replace(/\/\/.*/g, '').match(/\w+/g).map((name) => name.toLowerCase())
}

const DEVICE_HEADER_PATH = 'modules/native-audio/cpp/device/audio-device.h'
const KOTLIN_DIRECTORY = 'modules/native-audio/android/src/main/java/com/roomtone/audio'

for (const filePath of ['modules/native-audio/RoomtoneAudio.podspec', 'modules/native-audio/android/CMakeLists.txt']) {
  test(`${path.basename(filePath)} has the library include directories of the tested build`, () => {
    const expectedDirectories = INCLUDE_DIRECTORIES.flatMap((directory) => directory.match(/audio-cpp-libraries.*/) ?? [])

    const directories = readText(filePath).match(/audio-cpp-libraries[\w/]*/g)

    assert.deepEqual(directories.sort(), expectedDirectories.sort())
  })
}

test("Kotlin's PortKind has the order of the C++ one", () => {
  assert.deepEqual(readEnumNames(`${KOTLIN_DIRECTORY}/AudioPort.kt`, 'PortKind'), readEnumNames(DEVICE_HEADER_PATH, 'PortKind'))
})

test("Kotlin's DeviceEvent has the order of the C++ one", () => {
  const kotlinNames = readEnumNames(`${KOTLIN_DIRECTORY}/AudioSession.kt`, 'DeviceEvent')

  assert.deepEqual(kotlinNames, readEnumNames(DEVICE_HEADER_PATH, 'DeviceEvent').slice(0, kotlinNames.length))
})

test("Info.plist names Expo's scene delegate by its Objective-C name", () => {
  const expectedName = readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift').match(/@objc\((\w+)\)/)[1]

  const className = readText('ios/Roomtone/Info.plist').match(/UISceneDelegateClassName<\/key>\s*<string>(\w+)</)[1]

  assert.equal(className, expectedName)
})

test('both native projects have the version that Settings shows', () => {
  const { version } = JSON.parse(readText('app.json')).expo

  const iosVersion = readText('ios/Roomtone.xcodeproj/project.pbxproj').match(/MARKETING_VERSION = (.+);/)[1]
  const androidVersion = readText('android/app/build.gradle').match(/versionName "(.+)"/)[1]

  assert.deepEqual([iosVersion, androidVersion], [version, version])
})

// Android 14 ends the process when a service starts with a type that lacks either declaration.
for (const [typeName, manifestType] of [['MEDIA_PLAYBACK', 'mediaPlayback'], ['MICROPHONE', 'microphone']]) {
  test(`the Android manifest declares the foreground service type ${manifestType} and its permission`, () => {
    const manifest = readText('android/app/src/main/AndroidManifest.xml')

    assert.ok(manifest.match(/foregroundServiceType="(.+)"/)[1].split('|').includes(manifestType))
    assert.ok(manifest.includes(`"android.permission.FOREGROUND_SERVICE_${typeName}" />`))
  })
}
