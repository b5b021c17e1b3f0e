import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

const TEXT_FILES = /\.(html|css|m?js|json|svg|txt)$/;
const WORTH_COMPRESSING_BYTES = 1024;
/** The highest quality takes twenty times as long for a tenth less, which only the first load is worth. */
function brotliFor(name) {
  const quality = /assets.index-[\w-]+\.js$/.test(name) ? 11 : 9;
  return { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality } };
}

/**
 * Writes `.br` and `.gz` twins, which the server sends to browsers that take them.
 * @param {string} folder
 */
export async function precompress(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    TEXT_FILES.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const text = await readFile(file);
      if (text.length < WORTH_COMPRESSING_BYTES) return;
      await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(text, brotliFor(name)));
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(text, { level: 9 }));
    }),
  );
}
