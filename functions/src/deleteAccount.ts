import { deleteAccountRecords } from './crews/accounts';
import { auth } from './runtime/admin';
import { defineCallable } from './runtime/defineCallable';

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

export const deleteAccount = defineCallable('deleteAccount', async (_request, callerUid) => {
  // Records go first: if this fails halfway, the account still exists to repeat the call.
  await deleteAccountRecords(callerUid);
  await deleteAuthUser(callerUid);
  // Covers a `createCrew` or `joinCrew` that committed between the two steps above.
  await deleteAccountRecords(callerUid);
  return {};
});
