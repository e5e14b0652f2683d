import { writeFileSync } from 'node:fs'
import { collectLicenses } from './licenses/collect-licenses.js'

const OUTPUT_URL = new URL('../src/views/components/credits/licenses.json', import.meta.url)

writeFileSync(OUTPUT_URL, `${JSON.stringify(collectLicenses(), null, 2)}\n`)
