/** Set-up that the business tests share. */
export function ownersOn(server) {
  async function claim(person, placeId: string, note?: string) {
    return person.ok("POST", "/claims", { placeId, note, mediaId: await person.upload() });
  }

  async function ownerOfNewPlace() {
    const owner = await server.signUp();
    const place = await server.addPlace();
    const { id: claimId } = await claim(owner, place.id);
    await server.approve(claimId);
    return { owner, placeId: place.id, claimId };
  }

  return { claim, ownerOfNewPlace };
}
