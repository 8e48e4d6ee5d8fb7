// Puts a phone's files straight into a browser's storage, as if the app had written them there.
import fs from 'node:fs';
import path from 'node:path';

// A page of the app's origin that does not start the app.
const BLANK_PAGE = '/metadata.json';

/**
 * expo-sqlite keeps databases in a pool of six files, each behind a header that names it.
 * Starts the app in `page`, and resolves to the header that it gives the register.
 */
export async function registerHeader(page) {
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  await page.goto(BLANK_PAGE);
  return page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      const header = (await handle.getFile()).slice(0, 4096);
      if ((await header.text()).includes('/register.db\0'))
        return [...new Uint8Array(await header.arrayBuffer())];
    }
    throw new Error('The app made no register');
  });
}

/** `documents` is a folder with a register.db, and perhaps folders such as photos. */
export async function placeFiles(page, header, documents) {
  const bytesOf = (name) => fs.readFileSync(path.join(documents, name));
  const inFolders = fs
    .readdirSync(documents, { recursive: true })
    .filter((name) => name.includes('/'));
  const files = [
    ['expo-sqlite/0', Buffer.concat([Buffer.from(header), bytesOf('register.db')])],
    ...[1, 2, 3, 4, 5].map((spare) => [`expo-sqlite/${spare}`, Buffer.alloc(0)]),
    ...inFolders.map((name) => [name, bytesOf(name)]),
  ];
  await page.goto(BLANK_PAGE);
  await page.evaluate(
    async (encoded) => {
      const root = await navigator.storage.getDirectory();
      for (const [place, base64] of encoded) {
        const [folder, name] = place.split('/');
        const directory = await root.getDirectoryHandle(folder, { create: true });
        const file = await (await directory.getFileHandle(name, { create: true })).createWritable();
        await file.write(Uint8Array.from(atob(base64), (sign) => sign.charCodeAt(0)));
        await file.close();
      }
    },
    files.map(([place, bytes]) => [place, bytes.toString('base64')]),
  );
}
