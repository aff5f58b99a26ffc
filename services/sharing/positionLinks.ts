import { AppError } from '@/lib/appError';
import { deriveKey } from '@/lib/keyDerivation';
import type { Position } from '@/lib/model';
import { buildPositionLink, parsePositionLink } from '@/lib/positionLink';
import { mergePosition } from '@/lib/positionMerge';

import { requireCredentials, type ServiceContext } from '../context';
import type { Session } from '../crew/session';
import { createPositionCipher, type CrewSecret } from '../payloads';
import type { PositionLinkService } from '../types';
import { buildOwnPosition } from './positionPublisher';
import { requireShareableFix } from './status';

/** A text bypasses the rules, so its key changes with the salt when a member is removed. */
function deriveSecret({ crewId, crewKey }: CrewSecret, keySalt: string): CrewSecret {
  return { crewId, crewKey: deriveKey(crewKey, keySalt, 'texted-position') };
}

export function createPositionLinkService(
  context: ServiceContext,
  session: Session,
): PositionLinkService {
  const { adapters, stores } = context;

  /** The link names no author: only the right member's uid decrypts it. */
  function findAuthor(envelope: Uint8Array): { uid: string; position: Position } {
    const credentials = context.getCredentials();
    const { keySalts, members } = stores.crew.getState();
    const secrets = credentials ? keySalts.map((salt) => deriveSecret(credentials, salt)) : [];
    for (const secret of secrets) {
      for (const uid of Object.keys(members)) {
        try {
          const cipher = createPositionCipher('texted-position', secret, uid);
          return { uid, position: cipher.decrypt(envelope) };
        } catch {
          continue;
        }
      }
    }
    throw new AppError('position-link-foreign');
  }

  return {
    async sharePositionLink() {
      const credentials = requireCredentials(context);
      const position = buildOwnPosition(context, requireShareableFix(context));
      const [keySalt] = stores.crew.getState().keySalts;
      // The salt is lost with the cache, and comes back with the next sync.
      if (keySalt === undefined) throw new AppError('no-connection');
      const secret = deriveSecret(credentials, keySalt);
      const cipher = createPositionCipher('texted-position', secret, credentials.uid);
      const envelope = cipher.encrypt(position, adapters.random);
      await adapters.shareSheet.shareText(buildPositionLink(adapters.appInfo.linkOrigin, envelope));
    },

    importPositionLink(text) {
      const envelope = parsePositionLink(text);
      if (!envelope) throw new AppError('position-link-malformed');
      const { uid, position } = findAuthor(envelope);
      if (uid === context.getCredentials()?.uid) throw new AppError('position-link-own');

      const { positions } = stores.crew.getState();
      const merged = mergePosition(positions[uid], position, context.getCorrectedNowMs());
      stores.crew.setState({ positions: { ...positions, [uid]: merged } });
      void session.saveCrewCache();
      return uid;
    },
  };
}
