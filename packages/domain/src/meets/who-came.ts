export interface Testimony {
  userId: string;
  /** Null for someone who has not answered. */
  absentIds: string[] | null;
}

const WITNESSES_NEEDED = 2;

function tableSaysAbsent(table: Testimony[], personId: string): boolean {
  // Whoever stayed away can speak only for themselves.
  const heard = table.filter(
    ({ userId, absentIds }) => absentIds && (userId === personId || !absentIds.includes(userId)),
  );
  const against = heard.filter(({ absentIds }) => absentIds?.includes(personId)).length;
  return against >= WITNESSES_NEEDED && against > heard.length - against;
}

/** Who stayed away or ate alone. One person's word changes their own count, and nobody else's. */
export function whoMissedTheMeal(table: Testimony[]): string[] {
  const everyone = table.map(({ userId }) => userId);
  const came = everyone.filter((id) => !tableSaysAbsent(table, id));
  return table
    .filter(({ userId, absentIds }) => {
      const present = came.filter((id) => !absentIds?.includes(id));
      return !present.includes(userId) || present.length < 2;
    })
    .map(({ userId }) => userId);
}
