/** Parses environment variables with a zod object schema. The error names every missing or invalid setting. */
export function parseSettings (schema, environment) {
  const presentSettings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const { data, error } = schema.safeParse(presentSettings)
  if (!error) return data

  const problems = error.issues.map(({ path: [name], message }) => {
    return name in presentSettings ? `${name} is invalid (${message})` : `${name} is not set`
  })
  throw new Error(`Incomplete configuration: ${problems.join('; ')}.`)
}
