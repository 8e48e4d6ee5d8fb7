import { releasePhotos } from './photos';

/** The forms that were open when the app last ran, bottom of the stack first. */
export async function listDrafts(sql) {
  const drafts = await sql.all('SELECT route, typed FROM draft ORDER BY depth');
  return drafts.map(({ route, typed }) => ({ route: JSON.parse(route), typed: JSON.parse(typed) }));
}

export async function deleteDraft(tx, routeKey) {
  const [draft] = await tx.sql.all('DELETE FROM draft WHERE routeKey = $routeKey RETURNING typed', {
    routeKey,
  });
  if (!draft) return;
  const { photoUri, lines = [] } = JSON.parse(draft.typed);
  releasePhotos(tx, [photoUri, ...lines.map((line) => line.photoUri)]);
}

export async function storeDraft(tx, { route: { key, name, params }, depth, typed }) {
  await deleteDraft(tx, key);
  await tx.sql.insert('draft', {
    routeKey: key,
    depth,
    route: JSON.stringify({ key, name, params }),
    typed: JSON.stringify(typed),
  });
}
