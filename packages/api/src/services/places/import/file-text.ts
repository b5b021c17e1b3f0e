import { openAsBlob } from "node:fs";
import { stat } from "node:fs/promises";
import { text } from "node:stream/consumers";
import { CommandError, reasonOf } from "@dish/api/platform/command-error";

const MAX_MEGABYTES = 200;

export async function textOf(file: string, encoding: string): Promise<string> {
  try {
    if ((await stat(file)).size > MAX_MEGABYTES * 1024 * 1024) {
      throw new Error(`it is over ${MAX_MEGABYTES} MB. Split it, by region for example.`);
    }
    // As a stream, since Node's one-shot decoder takes windows-1252 for Latin-1 and so loses "œ".
    const decoder = new TextDecoderStream(encoding, { fatal: true });
    return await text((await openAsBlob(file)).stream().pipeThrough(decoder));
  } catch (error) {
    const hint =
      error instanceof TypeError
        ? ". Name its encoding, such as --encoding windows-1252 or --encoding utf-16le."
        : "";
    throw new CommandError(`Cannot read ${file}: ${reasonOf(error)}${hint}`);
  }
}
