import { z } from 'zod';

export const requiredText = z
  .string('is not set')
  .trim()
  .min(1, { error: 'is not set', abort: true });

/** The settings that are inlined in the bundle. `.env.example` describes them. */
export const appSettingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText.regex(
    /^[a-z][a-z0-9-]+$/,
    'must be a Firebase project id: lower-case letters, digits and hyphens',
  ),
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: requiredText.startsWith(
    'pk.',
    'must be a public token, which starts with "pk."',
  ),
  EXPO_PUBLIC_LINK_ORIGIN: requiredText
    .toLowerCase()
    .regex(/^https:\/\/[a-z0-9.-]+\/?$/, 'must be an https origin without a port or a path')
    .transform((origin) => origin.replace(/\/$/, '')),
});

/** Throws an error that names each invalid variable, and quotes no value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid settings (see .env.example): ${problems.join('; ')}.`);
}
