import './test-run/use-test-ports.js'
import { execa } from 'execa'
import { runWithStack } from '#dev/stack/run-with-stack.js'

await runWithStack({ isPersistent: false, bundleVariant: 'release' }, async () => {
  const playwrightArguments = ['test', '--project=screenshots', ...process.argv.slice(2)]
  const { exitCode } = await execa('playwright', playwrightArguments, { preferLocal: true, stdio: 'inherit', reject: false })
  console.log('The PNG files are in screenshots/.')
  return exitCode
})
