import { appSettingsSchema, requiredText } from './appSettings';

/** Matches `demo-thataway`, `pk.demo`, `com.example.thataway`, `thataway.example` and loopback. */
const DEMO_VALUE_PATTERN = /^demo-|^pk\.demo$|[./]example(\.|$)|\/\/(localhost|127\.0\.0\.1)$/;

/** The settings of a build that leaves the developer's machine. */
export const releaseSettingsSchema = appSettingsSchema
  .extend({
    APP_IDENTIFIER: requiredText.regex(
      /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
      'must be a reverse domain name of letters and digits',
    ),
  })
  .superRefine((settings, context) => {
    for (const [name, value] of Object.entries(settings)) {
      if (DEMO_VALUE_PATTERN.test(value)) {
        context.addIssue({ code: 'custom', path: [name], message: 'has a demo value' });
      }
    }
  });
