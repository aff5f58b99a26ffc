import { emulators } from '@/firebase.json';

const { host, port } = emulators.firestore;
const DOCUMENTS_PATH = 'projects/demo-thataway/databases/(default)/documents';

export interface StoredDocument {
  path: string;
  /** In the format of Firestore's REST API: bytes are `{ bytesValue: <base64> }`. */
  fields: object;
}

/** Every document of the emulator's database, including those under a deleted parent. */
export async function listAllDocuments(): Promise<StoredDocument[]> {
  const response = await fetch(`http://${host}:${port}/v1/${DOCUMENTS_PATH}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`The database scan failed with status ${response.status}`);

  const results = (await response.json()) as { document?: { name: string; fields: object } }[];
  return results.flatMap(({ document }) =>
    document
      ? [{ path: document.name.slice(DOCUMENTS_PATH.length + 1), fields: document.fields }]
      : [],
  );
}

/** The paths of all documents whose path or fields contain `identifier`, a uid or a crew id. */
export async function findDatabaseTraces(identifier: string): Promise<string[]> {
  const documents = await listAllDocuments();
  return documents
    .filter((document) => JSON.stringify(document).includes(identifier))
    .map((document) => document.path);
}
