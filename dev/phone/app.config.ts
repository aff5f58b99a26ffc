// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from '../../config/createAppConfig';

export default createAppConfig({
  name: 'Thataway Dev',
  identifier: process.env.APP_IDENTIFIER,
  linkOrigin: undefined,
  assetDirectory: '../../assets',
});
