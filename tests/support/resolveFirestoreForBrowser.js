/**
 * A Jest resolver that gives the Firestore client the transport that it has on a phone (WebChannel).
 * Its Node build uses gRPC, and the emulator corrupts a gRPC listen stream when a write races it.
 */
module.exports = function resolveFirestoreForBrowser(request, options) {
  const isFirestoreClient = request === '@firebase/firestore';
  const conditions = isFirestoreClient ? ['browser', 'require'] : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
