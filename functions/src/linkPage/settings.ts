import { z } from 'zod';

/** A variable that is unset or empty gives undefined. */
function createOptionalSchema<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | undefined> {
  return z.preprocess((value) => value || undefined, schema.optional());
}

const storeUrlSchema = z.url({ protocol: /^https$/ });

const fingerprintsSchema = z
  .string()
  .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)));

/** Plain environment variables: the emulator prompts for a `defineString` parameter that is unset. */
export const linkPageSettingsSchema = z.object({
  APP_STORE_URL: createOptionalSchema(storeUrlSchema),
  PLAY_STORE_URL: createOptionalSchema(storeUrlSchema),
  APPLE_APP_ID: createOptionalSchema(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/)),
  ANDROID_PACKAGE_NAME: createOptionalSchema(z.string().regex(/^\w+(\.\w+)+$/)),
  ANDROID_CERT_FINGERPRINTS: createOptionalSchema(fingerprintsSchema),
});

export type LinkPageSettings = z.infer<typeof linkPageSettingsSchema>;
