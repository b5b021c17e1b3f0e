import { canRun, findPostgres } from "../../../scripts/programs.mjs";

const FORMS = ["folder", "postgres", "backup"];

const wanted = process.env.UPGRADE_FORM?.split(",") ?? FORMS;
if (wanted.some((form) => !FORMS.includes(form))) {
  throw new Error(`UPGRADE_FORM takes any of ${FORMS.join(", ")}.`);
}

/** The ways of keeping a server's data that this run opens. */
export const forms = wanted.filter(
  (form) =>
    form !== "postgres" || canRun("The upgrade tests on PostgreSQL", "PostgreSQL", findPostgres()),
);
