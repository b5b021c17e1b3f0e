import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { withScratchFolder } from "@dish/api/backup/archive";
import { copyLiveFolder } from "@dish/api/backup/live-copy";
import { expect, it } from "vitest";

it("copies a folder as it stands when its writer is held", () =>
  withScratchFolder(async (root) => {
    const [from, to] = [path.join(root, "from"), path.join(root, "to")];
    const file = (name: string) => path.join(from, "inner", name);
    await mkdir(file(""), { recursive: true });
    for (const name of ["kept", "rewritten", "removed", "renamed", "replaced"]) {
      await writeFile(file(name), name);
    }

    await copyLiveFolder(from, to, async (finish) => {
      await writeFile(file("rewritten"), "same size");
      await writeFile(file("added"), "added");
      await rm(file("removed"));
      await rename(file("renamed"), file("replaced"));
      await finish();
      await writeFile(file("kept"), "too late");
    });

    const copied = {};
    for (const name of await readdir(path.join(to, "inner"))) {
      copied[name] = await readFile(path.join(to, "inner", name), "utf8");
    }
    expect(copied).toEqual({
      kept: "kept",
      rewritten: "same size",
      added: "added",
      replaced: "renamed",
    });
  }));
